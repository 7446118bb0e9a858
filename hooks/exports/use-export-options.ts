import { useState } from 'react';

import { useStudio } from '@/hooks/use-account';
import { useLanguage } from '@/hooks/use-language';
import { usePreferences } from '@/hooks/use-preferences';
import { resolveFormat } from '@/lib/exports/catalog';
import {
  createDefaultOptions,
  type ExportOptions,
  type ExportTarget,
  type RememberedOptions,
} from '@/lib/exports/options';

const LETTER_PAPER_COUNTRIES = ['US', 'CA', 'MX'];

/** Remembered options live in the preferences. The rest last only until `resetOptions` or unmount. */
export function useExportOptions(target: ExportTarget) {
  const { preferences, updatePreferences } = usePreferences();
  const { language: appLanguage } = useLanguage();
  const { country } = useStudio();
  const [changedOptions, setChangedOptions] = useState<Partial<ExportOptions>>({});

  const { format, language, paper } = preferences.exportSettings;
  const remembered: RememberedOptions = {
    format: resolveFormat(target.kind, format ?? 'pdf'),
    language: language ?? appLanguage,
    paper: paper ?? (LETTER_PAPER_COUNTRIES.includes(country ?? '') ? 'letter' : 'a4'),
  };

  return {
    options: { ...createDefaultOptions(target, remembered), ...changedOptions },
    changeOptions: (changes: Partial<ExportOptions>) =>
      setChangedOptions((previous) => ({ ...previous, ...changes })),
    resetOptions: () => setChangedOptions({}),
    rememberOptions: (changes: Partial<RememberedOptions>) =>
      updatePreferences({ exportSettings: { ...preferences.exportSettings, ...changes } }),
  };
}
