import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { useAction } from '@/hooks/use-action';

/** Clients cannot add items, so this offers to pass the link on to the studio. */
export function ClientSharePage({ sharedText }: { sharedText: string | null }) {
  const { t } = useTranslation();
  const { runAction } = useAction();

  async function openMessages() {
    if (sharedText) await Clipboard.setStringAsync(sharedText);
    router.dismissTo('/messages');
  }

  return (
    <Page title={t('shareImport.title')}>
      <EmptyState
        icon="link-outline"
        title={t('shareImport.staffOnly.title')}
        message={t('shareImport.staffOnly.message')}
        action={{
          label: t('shareImport.staffOnly.action'),
          icon: 'chatbubbles-outline',
          onPress: () => runAction(openMessages),
        }}
      />
    </Page>
  );
}
