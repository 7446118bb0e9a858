import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import type { FieldProps } from '@/hooks/use-field';
import { useFormat } from '@/hooks/use-format';
import { formatMoneyInput, parseMoneyInput } from '@/lib/format/number-input';

import { NumericField } from './numeric-field';

// The numeric keypads of iOS have no minus sign.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface MoneyFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  currency: string;
  allowsNegative?: boolean;
}

/** Stores an amount in minor units, or null when empty. */
export function MoneyField<Values extends FieldValues>({
  currency,
  allowsNegative,
  ...fieldProps
}: MoneyFieldProps<Values>) {
  const { formatMoney } = useFormat();

  return (
    <NumericField
      {...fieldProps}
      keyboardType={allowsNegative ? SIGNED_KEYBOARD : 'decimal-pad'}
      suffix={currency}
      parseText={(text) => parseMoneyInput(text, currency)}
      formatText={(amountMinor) => formatMoneyInput(amountMinor, currency)}
      formatLimit={(amountMinor) => formatMoney(amountMinor, currency)}
    />
  );
}
