import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useExportOptions } from '@/hooks/exports/use-export-options';
import { useExportServices } from '@/hooks/exports/use-export-services';
import { useExportSource } from '@/hooks/exports/use-export-source';
import { useShareExport } from '@/hooks/exports/use-share-export';

import { ExportProgressSheet } from './export-progress-sheet';

/** Opens the share sheet in one tap, with the remembered language and paper. */
export function InvoiceExportButton({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const target = { kind: 'invoice', invoiceId } as const;
  const { options } = useExportOptions(target);
  const readSource = useExportSource();
  const { progress, startExport, cancelExport } = useShareExport(useExportServices());

  return (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('exports.exportPdf')}
        isLoading={progress !== null}
        onPress={() => startExport({ target, options, source: readSource() })}
      />
      {progress && <ExportProgressSheet progress={progress} onCancel={cancelExport} />}
    </>
  );
}
