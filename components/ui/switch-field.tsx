import type { FieldValues } from 'react-hook-form';

import { useField, type FieldProps } from '@/hooks/use-field';

import { Column } from './flex';
import { SwitchRow } from './switch-row';
import { Text } from './text';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FieldProps<Values>) {
  const { value, onChange, error } = useField(control, name);

  return (
    <Column gap="none">
      <SwitchRow {...rowProps} isFlush value={Boolean(value)} onChange={onChange} />
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}
