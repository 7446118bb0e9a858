import type { FieldValues } from 'react-hook-form';

import { useField, type FieldProps } from '@/hooks/use-field';

import { ChipGroup } from './chip-group';
import { Field } from './field';
import type { Option, OptionValue } from './option';

interface ChipsFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<OptionValue>[];
}

/** A single choice among a few options that are all visible. */
export function ChipsField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...groupProps
}: ChipsFieldProps<Values>) {
  const { value, onChange, error } = useField(control, name);

  return (
    <Field label={groupProps.label} hint={hint} error={error}>
      <ChipGroup {...groupProps} value={value} onChange={onChange} />
    </Field>
  );
}
