import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from '@/components/account/delete-account-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useSignOut } from '@/hooks/account/use-sign-out';

export function AccountRows() {
  const { t } = useTranslation();
  const requestSignOut = useSignOut();
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="sync-outline"
          title={t('sync.title')}
          hasChevron
          onPress={() => router.push('/sync')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          onPress={requestSignOut}
        />
        <ListRow
          icon="trash-outline"
          title={t('account.deleteAccount.title')}
          isDestructive
          onPress={() => setIsDeletingAccount(true)}
        />
      </RowGroup>
      {isDeletingAccount && <DeleteAccountSheet onClose={() => setIsDeletingAccount(false)} />}
    </>
  );
}
