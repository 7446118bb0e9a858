import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { HeaderlessPage } from '@/components/ui/headerless-page';
import { useSession } from '@/hooks/use-session';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();

  return (
    <HeaderlessPage>
      <EmptyState
        icon="compass-outline"
        title={t('navigation.notFound.title')}
        message={t('navigation.notFound.message')}
        action={{
          label: t('navigation.goHome'),
          onPress: () => router.dismissTo(isSignedIn ? '/' : '/sign-in'),
        }}
      />
    </HeaderlessPage>
  );
}
