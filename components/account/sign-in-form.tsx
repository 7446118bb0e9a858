import { loginSchema } from '@traklin/domain/account/inputs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PendingShareNotice } from '@/components/share-import/pending-share-notice';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { PasswordField } from '@/components/ui/password-field';
import { TextField } from '@/components/ui/text-field';
import { useLanguage } from '@/hooks/use-language';
import { useSession } from '@/hooks/use-session';
import { useSubmit } from '@/hooks/use-submit';
import { useZodForm } from '@/hooks/use-zod-form';

export function SignInForm({ initialEmail }: { initialEmail: string }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { signIn, wasSessionRevoked } = useSession();
  const form = useZodForm(loginSchema, { email: initialEmail, password: '' });
  const { submitForm, isSubmitting, errorMessage } = useSubmit(form, (credentials) =>
    signIn({ ...credentials, language }),
  );

  function openPasswordReset() {
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } });
  }

  return (
    <Column gap="lg">
      {wasSessionRevoked && <Notice tone="warning" message={t('account.signIn.sessionEnded')} />}
      <PendingShareNotice />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('account.email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Column gap="xs">
        <Button label={t('account.signIn.submit')} isLoading={isSubmitting} onPress={submitForm} />
        <Button
          variant="ghost"
          isCompact
          label={t('account.signIn.forgotPassword')}
          onPress={openPasswordReset}
        />
      </Column>
    </Column>
  );
}
