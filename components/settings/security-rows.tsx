import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangePasswordSheet } from '@/components/account/change-password-sheet';
import { AppLockRow } from '@/components/app-lock/app-lock-row';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

export function SecurityRows() {
  const { t } = useTranslation();
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  return (
    <>
      <RowGroup>
        <AppLockRow />
        <ListRow
          icon="key-outline"
          title={t('account.changePassword.title')}
          hasChevron
          onPress={() => setIsChangingPassword(true)}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('account.devices.title')}
          hasChevron
          onPress={() => router.push('/settings/devices')}
        />
      </RowGroup>
      {isChangingPassword && <ChangePasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </>
  );
}
