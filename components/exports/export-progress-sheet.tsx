import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';

import { ExportProgressRow, type ExportProgressProps } from './export-progress-row';

/** An export that finishes sooner goes straight to the share sheet. */
const OPEN_DELAY_MS = 1_500;

export function ExportProgressSheet({ progress, onCancel }: ExportProgressProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isOpen) return null;
  return (
    <Sheet title={t('exports.exportPdf')} onClose={onCancel}>
      <ExportProgressRow progress={progress} onCancel={onCancel} />
    </Sheet>
  );
}
