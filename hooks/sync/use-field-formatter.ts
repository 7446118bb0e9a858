import { useTranslation } from 'react-i18next';

import { useStudio } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useStoreSelector } from '@/hooks/use-store-selector';
import type { FieldName } from '@/lib/sync/entry-fields';
import { formatFieldValue } from '@/lib/sync/format-field-value';
import { selectRecordReader } from '@/store/records/selectors';

/** Returns a function that formats one field of `values`, an amount in `values.currency`. */
export function useFieldFormatter() {
  const { t } = useTranslation();
  const formats = useFormat();
  const { language } = useLanguage();
  const records = useStoreSelector(selectRecordReader);
  const { defaultCurrency } = useStudio();

  return (field: FieldName, values: Record<string, unknown>): string => {
    const currency = String(values.currency ?? defaultCurrency);
    return formatFieldValue(field, values[field], { t, language, formats, records, currency });
  };
}
