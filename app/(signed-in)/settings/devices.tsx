import { useTranslation } from 'react-i18next';

import { DeviceList } from '@/components/account/device-list';
import { Page } from '@/components/ui/page';

export default function DevicesScreen() {
  const { t } = useTranslation();

  return (
    <Page title={t('account.devices.title')}>
      <DeviceList />
    </Page>
  );
}
