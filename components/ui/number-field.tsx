import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/hooks/use-field';
import { useFormat } from '@/hooks/use-format';
import { parseNumberInput } from '@/lib/format/number-input';

import { NumericField } from './numeric-field';

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The stored integer is the typed number times 10^decimalCount: 2 turns 17.5% into 1750 bps. */
  decimalCount?: number;
  suffix?: string;
  placeholder?: string;
}

/** Stores an integer, or null when empty. */
export function NumberField<Values extends FieldValues>({
  decimalCount = 0,
  ...fieldProps
}: NumberFieldProps<Values>) {
  const { formatNumber } = useFormat();
  const scale = 10 ** decimalCount;

  return (
    <NumericField
      {...fieldProps}
      inputMode={decimalCount === 0 ? 'numeric' : 'decimal'}
      parseText={(text) => parseNumberInput(text, decimalCount)}
      formatText={(value) => String(value / scale)}
      formatLimit={(value) => formatNumber(value / scale)}
    />
  );
}
