import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { useField, type FieldProps } from '@/hooks/use-field';

import { Field } from './field';
import { Input, type InputProps } from './input';

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** Selects the keyboard, capitalisation and autocorrection. */
  kind?: keyof typeof KEYBOARDS;
  /** Stores null instead of an empty string. */
  isNullable?: boolean;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  disabled,
  kind = 'text',
  isNullable,
  ...inputProps
}: TextFieldProps<Values>) {
  const { value, onChange, onBlur, registerInput, error } = useField(control, name);

  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        {...KEYBOARDS[kind]}
        {...inputProps}
        ref={registerInput}
        aria-label={label}
        value={value ?? ''}
        onChangeText={(text) => onChange(isNullable && text.trim() === '' ? null : text)}
        onBlur={onBlur}
        readOnly={disabled}
        hasError={Boolean(error)}
      />
    </Field>
  );
}
