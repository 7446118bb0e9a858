import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/hooks/use-field';
import { useLanguage } from '@/hooks/use-language';
import { COUNTRY_CODES, getCountryName } from '@/lib/format/countries';

import { SelectField } from './select-field';

/** Stores an ISO 3166-1 alpha-2 code. */
export function CountryField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { language } = useLanguage();
  const collator = new Intl.Collator(language);
  const options = COUNTRY_CODES.map((code) => ({
    value: code,
    label: getCountryName(code, language),
  })).sort((first, second) => collator.compare(first.label, second.label));

  return <SelectField {...props} options={options} />;
}
