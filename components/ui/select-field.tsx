import type { FieldValues } from 'react-hook-form';

import { useField, type FieldProps } from '@/hooks/use-field';

import type { ButtonAction } from './button';
import type { Option, OptionValue } from './option';
import { Select } from './select';

export interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<OptionValue>[];
  placeholder?: string;
  action?: ButtonAction;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...selectProps
}: SelectFieldProps<Values>) {
  const { value, onChange, error } = useField(control, name);
  return <Select {...selectProps} value={value} onChange={onChange} error={error} />;
}
