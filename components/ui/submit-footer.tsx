import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { useSubmit } from '@/hooks/use-submit';

import { Button } from './button';
import { Notice } from './notice';
import { Text } from './text';

export interface SubmitOptions {
  /** The default is "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
  /** Shown above the submit button, such as a running total. */
  footer?: ReactNode;
}

export function SubmitFooter({
  submission,
  submitLabel,
  isDestructive,
  footer,
}: SubmitOptions & { submission: ReturnType<typeof useSubmit> }) {
  const { t } = useTranslation();

  return (
    <>
      {footer}
      {submission.errorMessage && <Notice tone="danger" message={submission.errorMessage} />}
      {submission.hasFieldErrors && (
        <Text variant="label" tone="danger" align="center">
          {t('common.checkFields')}
        </Text>
      )}
      <Button
        label={submitLabel ?? t('common.save')}
        variant={isDestructive ? 'dangerSolid' : 'primary'}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}
