import { deleteAccountSchema } from '@traklin/domain/account/inputs';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
import { Notice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-account';
import { useApi } from '@/hooks/use-api';
import { useSession } from '@/hooks/use-session';
import { useUnsentCount } from '@/hooks/use-sync';
import { useZodForm } from '@/hooks/use-zod-form';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const studio = useStudio();
  const callEndpoint = useApi();
  const { signOut } = useSession();
  const unsentCount = useUnsentCount();
  const form = useZodForm(deleteAccountSchema, { password: '' });

  return (
    <FormSheet
      title={t('account.deleteAccount.title')}
      submitLabel={t('account.deleteAccount.submit')}
      isDestructive
      form={form}
      onClose={onClose}
      onSubmit={async (confirmation) => {
        // Not `submitWrite`: its pull would get a 401 and end as a forced sign-out, keeping the outbox.
        await callEndpoint('deleteAccount', confirmation);
        await signOut();
      }}
    >
      <Text>{t('account.deleteAccount.effect', { studio: studio.name })}</Text>
      {unsentCount > 0 && (
        <Notice tone="warning" message={t('account.signOut.unsentTitle', { count: unsentCount })} />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        hint={t('account.deleteAccount.passwordHint')}
        autoComplete="current-password"
      />
    </FormSheet>
  );
}
