import { CURRENCY_CODES } from '@traklin/domain/money/currencies';
import currencyCodes from 'currency-codes';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/hooks/use-field';

import { SelectField } from './select-field';

const COMMON_CURRENCIES = ['ILS', 'USD', 'EUR', 'GBP'] as const;

const OTHER_OPTIONS = CURRENCY_CODES.filter(
  (code) => !COMMON_CURRENCIES.some((commonCode) => commonCode === code),
).map((code) => ({ value: code, label: code, description: currencyCodes.code(code)?.currency }));

export function CurrencyField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  const commonOptions = COMMON_CURRENCIES.map((code) => ({
    value: code,
    label: code,
    description: t(`common.currencies.${code}`),
  }));

  return <SelectField {...props} options={[...commonOptions, ...OTHER_OPTIONS]} />;
}
