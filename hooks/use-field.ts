import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldErrorMessage } from '@/lib/i18n/error-messages';

/** The `type` of a field error whose `message` is display text rather than an error code. */
export const TRANSLATED_ERROR_TYPE = 'translated';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  label: string;
  hint?: string;
  disabled?: boolean;
}

/** Binds a control to a form field and translates the field's error. */
export function useField<Values extends FieldValues>(
  control: FieldProps<Values>['control'],
  name: Path<Values>,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: registerInput } = field;
  const { type, message } = fieldState.error ?? {};
  const schemaErrorCode = type === TRANSLATED_ERROR_TYPE ? undefined : message;
  const errorCode = schemaErrorCode === 'invalid_date' && !value ? 'required' : schemaErrorCode;
  const error = errorCode ? getFieldErrorMessage(t, errorCode) : message;

  return { value, onChange, onBlur, registerInput, error, errorCode };
}
