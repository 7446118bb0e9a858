import { changePasswordSchema, MIN_PASSWORD_LENGTH } from '@traklin/domain/account/inputs';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
import { PasswordField } from '@/components/ui/password-field';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const submitWrite = useWrite();
  const form = useZodForm(changePasswordSchema, { currentPassword: '', newPassword: '' });

  return (
    <FormSheet
      title={t('account.changePassword.title')}
      subtitle={t('account.changePassword.effect')}
      form={form}
      onClose={onClose}
      onSubmit={async (passwords) => {
        await submitWrite('changePassword', passwords);
        showToast({ message: t('account.changePassword.done') });
      }}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.changePassword.current')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('account.changePassword.new')}
        hint={t('errors.too_short', { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
