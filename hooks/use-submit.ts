import { DomainError } from '@traklin/domain/core/domain-error';
import { useRef, useState } from 'react';
import { useFormState, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getFieldErrorMessage } from '@/lib/i18n/error-messages';

import { TRANSLATED_ERROR_TYPE } from './use-field';
import type { ZodForm } from './use-zod-form';

/**
 * Validates `form` and passes its values to `onSubmit`. An error thrown by `onSubmit` appears under
 * the fields that it names, or otherwise in `errorMessage`.
 */
export function useSubmit<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  onSubmit: (values: Output) => unknown,
) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  // A second tap can arrive before `isSubmitting` has disabled the button.
  const isSubmittingRef = useRef(false);

  function showError(error: unknown) {
    const { fields = {}, details } = error instanceof DomainError ? error : {};
    const fieldErrors = Object.entries(fields).filter(
      ([name]) => form.getValues(name as Path<Input>) !== undefined,
    );
    for (const [name, code] of fieldErrors) {
      const message = getFieldErrorMessage(t, code, details);
      form.setError(name as Path<Input>, { type: TRANSLATED_ERROR_TYPE, message });
    }
    if (fieldErrors.length === 0) setFailureMessage(getErrorMessage(t, error));
  }

  async function saveValues(values: Output) {
    await onSubmit(values);
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setFailureMessage(undefined);
    await form.handleSubmit(saveValues)().catch(showError);
    isSubmittingRef.current = false;
    setIsSubmitting(false);
  }

  return {
    submitForm,
    isSubmitting,
    errorMessage: failureMessage,
    hasFieldErrors: Object.keys(errors).length > 0,
  };
}
