import { useTranslation } from 'react-i18next';

import { ThreadList } from '@/components/messages/thread-list';
import { Page } from '@/components/ui/page';

export default function MessagesScreen() {
  const { t } = useTranslation();

  return (
    <Page title={t('messages.title')} body="fixed">
      <ThreadList />
    </Page>
  );
}
