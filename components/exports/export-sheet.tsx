import { isStaff } from '@traklin/domain/core/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/ui/chip-group';
import { Sheet } from '@/components/ui/sheet';
import { useExportOptions } from '@/hooks/exports/use-export-options';
import { useExportPreview } from '@/hooks/exports/use-export-preview';
import { useExportServices } from '@/hooks/exports/use-export-services';
import { useExportSource } from '@/hooks/exports/use-export-source';
import { useShareExport } from '@/hooks/exports/use-share-export';
import { DOCUMENT_CATALOG } from '@/lib/exports/catalog';
import type { ExportOptions, ExportTarget, RememberedOptions } from '@/lib/exports/options';

import { ContentOptions } from './content-options';
import { ExportFooter } from './export-footer';
import { ExportNotices } from './export-notices';
import { FileCard } from './file-card';
import { FileOptions } from './file-options';
import { OmissionRows } from './omission-rows';
import { SegmentedField } from './segmented-field';

interface ExportSheetProps {
  /** The first is the default. */
  targets: [ExportTarget, ...ExportTarget[]];
  subtitle?: string;
  onClose: () => void;
}

export function ExportSheet({ targets, subtitle, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const [targetIndex, setTargetIndex] = useState(0);
  // One snapshot serves the preview and the file, so that a sync cannot make them differ.
  const [source] = useState(useExportSource());
  const target = targets[targetIndex] ?? targets[0];
  const { options, changeOptions, resetOptions, rememberOptions } = useExportOptions(target);
  const job = { target, options, source };
  const services = useExportServices();
  const { progress, startExport, cancelExport } = useShareExport(services);
  const { preview, hasFailed } = useExportPreview(job, services, progress !== null);
  const { audiences, formats } = DOCUMENT_CATALOG[target.kind];

  // Each handler cancels first, because a file in progress would no longer match the sheet.
  function handleOptionsChange(changes: Partial<ExportOptions>) {
    cancelExport();
    changeOptions(changes);
  }

  function handleFileOptionsChange(changes: Partial<RememberedOptions>) {
    cancelExport();
    rememberOptions(changes);
  }

  function handleTargetChange(index: number) {
    cancelExport();
    resetOptions();
    setTargetIndex(index);
  }

  const documentOptions = targets.map(({ kind }, index) => ({
    value: index,
    label: t(`exports.documents.${kind}`),
  }));

  return (
    <Sheet
      title={t('exports.title')}
      subtitle={subtitle}
      onClose={onClose}
      toolbar={
        targets.length > 1 && (
          <FilterChips
            label={t('exports.document')}
            options={documentOptions}
            value={targetIndex}
            onChange={handleTargetChange}
          />
        )
      }
      footer={
        <ExportFooter
          format={options.format}
          hasPictureOverflow={Boolean(preview?.pictureOverflow)}
          progress={progress}
          onShare={() => startExport(job)}
          onCancel={cancelExport}
        />
      }
    >
      <FileCard preview={preview} hasFailed={hasFailed} options={options} />
      <ExportNotices preview={preview} />
      {audiences.length > 0 && isStaff(source.user) && (
        <SegmentedField
          label={t('exports.audience')}
          hint={t(`exports.audienceHints.${options.audience}`)}
          options={audiences.map((value) => ({ value, label: t(`exports.audiences.${value}`) }))}
          value={options.audience}
          onChange={(audience) => handleOptionsChange({ audience })}
        />
      )}
      <OmissionRows omissions={preview?.omissions ?? []} onChange={handleOptionsChange} />
      <FileOptions formats={formats} options={options} onChange={handleFileOptionsChange} />
      <ContentOptions job={job} onChange={handleOptionsChange} />
    </Sheet>
  );
}
