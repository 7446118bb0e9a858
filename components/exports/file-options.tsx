import type { Language } from '@traklin/domain/account/session';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/field-row';
import { PAPER_SIZES, type ExportFormat, type RememberedOptions } from '@/lib/exports/options';
import { LANGUAGES } from '@/lib/i18n/languages';

import { SegmentedField } from './segmented-field';

const DOCUMENT_LANGUAGES = Object.keys(LANGUAGES) as Language[];

interface FileOptionsProps {
  formats: readonly ExportFormat[];
  options: RememberedOptions;
  onChange: (changes: Partial<RememberedOptions>) => void;
}

export function FileOptions({ formats, options, onChange }: FileOptionsProps) {
  const { t } = useTranslation();

  return (
    <>
      {formats.length > 1 && (
        <SegmentedField
          label={t('exports.format')}
          options={formats.map((value) => ({ value, label: t(`exports.formats.${value}`) }))}
          value={options.format}
          onChange={(format) => onChange({ format })}
        />
      )}
      <FieldRow>
        <SegmentedField
          label={t('exports.language')}
          options={DOCUMENT_LANGUAGES.map((value) => ({
            value,
            label: t(`common.languages.${value}`),
          }))}
          value={options.language}
          onChange={(language) => onChange({ language })}
        />
        {options.format === 'pdf' && (
          <SegmentedField
            label={t('exports.paper')}
            options={PAPER_SIZES.map((value) => ({ value, label: t(`exports.papers.${value}`) }))}
            value={options.paper}
            onChange={(paper) => onChange({ paper })}
          />
        )}
      </FieldRow>
    </>
  );
}
