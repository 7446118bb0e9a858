import { useTranslation } from 'react-i18next';

import { useStudio } from '@/hooks/use-account';
import { useConfirm } from '@/hooks/use-confirm';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { useAppStore } from '@/hooks/use-store-selector';
import type { FieldName } from '@/lib/sync/entry-fields';
import { formatFieldValue } from '@/lib/sync/format-field-value';
import { selectRecordReader } from '@/store/records/selectors';

type Fields = Record<string, unknown>;
type Version = 'mine' | 'theirs';

/** Returns a function that shows both versions of `fields` and resolves to the one to keep. */
export function useConflictPrompt() {
  const { t } = useTranslation();
  const formats = useFormat();
  const { language } = useLanguage();
  const store = useAppStore();
  const confirm = useConfirm();
  const { defaultCurrency } = useStudio();

  function formatValue(field: FieldName, record: Fields): string {
    const records = selectRecordReader(store.getState());
    const currency = String(record.currency ?? defaultCurrency);
    return formatFieldValue(field, record[field], { t, language, formats, records, currency });
  }

  /** Resolves to null when the user cancels. */
  return async function chooseVersion(
    fields: FieldName[],
    { mine, theirs }: Record<Version, Fields>,
  ): Promise<Version | null> {
    const comparisons = fields.map((field) => ({
      label: t(`sync.fields.${field}`),
      theirs: formatValue(field, theirs),
      mine: formatValue(field, mine),
    }));
    let keepsTheirs = false;
    const keepsMine = await confirm({
      title: t('sync.conflict.title'),
      comparisons,
      confirmLabel: t('sync.conflict.keepMine'),
      alternative: { label: t('sync.conflict.keepTheirs'), onPress: () => (keepsTheirs = true) },
    });
    if (keepsMine) return 'mine';
    return keepsTheirs ? 'theirs' : null;
  };
}
