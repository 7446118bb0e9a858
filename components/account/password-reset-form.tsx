import { passwordResetSchema } from '@traklin/domain/account/inputs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApi } from '@/hooks/use-api';
import { useLanguage } from '@/hooks/use-language';
import { useSubmit } from '@/hooks/use-submit';
import { useZodForm } from '@/hooks/use-zod-form';

interface PasswordResetFormProps {
  initialEmail: string;
  onDone: () => void;
}

export function PasswordResetForm({ initialEmail, onDone }: PasswordResetFormProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const callEndpoint = useApi();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useZodForm(passwordResetSchema, { email: initialEmail });
  const { submitForm, isSubmitting, errorMessage } = useSubmit(form, async ({ email }) => {
    await callEndpoint('requestPasswordReset', { email, language });
    setRecipient(email);
  });

  if (recipient) {
    return (
      <EmptyState
        icon="mail-outline"
        title={t('account.reset.sentTitle')}
        message={t('account.reset.sentMessage', { email: recipient })}
        action={{ label: t('account.reset.backToSignIn'), onPress: onDone }}
      >
        <Button
          variant="ghost"
          isCompact
          label={t('account.reset.sendAgain')}
          onPress={() => setRecipient(null)}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Text tone="muted">{t('account.reset.intro')}</Text>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('account.email')}
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('account.reset.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
