import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';

export function MissingCallPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('calls.call')}>
      <EmptyState
        icon="calendar-outline"
        title={t('calls.empty.missing')}
        message={t('calls.empty.missingHint')}
        action={{ label: t('calls.upcomingCalls'), onPress: () => router.dismissTo('/calls') }}
      />
    </Page>
  );
}
