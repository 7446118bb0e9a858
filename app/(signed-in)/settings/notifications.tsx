import { useTranslation } from 'react-i18next';

import { NotificationSwitches } from '@/components/notifications/notification-switches';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';

export default function NotificationsScreen() {
  const { t } = useTranslation();

  return (
    <Page title={t('notifications.title')}>
      <Text tone="muted">{t('notifications.explanation')}</Text>
      <NotificationSwitches />
    </Page>
  );
}
