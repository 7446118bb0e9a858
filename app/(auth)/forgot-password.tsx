import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PasswordResetForm } from '@/components/account/password-reset-form';
import { Page } from '@/components/ui/page';

function returnToSignIn() {
  router.dismissTo('/sign-in');
}

export default function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();

  return (
    <Page title={t('account.reset.title')} onBack={returnToSignIn}>
      <PasswordResetForm initialEmail={email} onDone={returnToSignIn} />
    </Page>
  );
}
