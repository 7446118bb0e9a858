import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { ExportFormat } from '@/lib/exports/options';
import type { ExportProgress } from '@/lib/exports/write-export';

import { ExportProgressRow } from './export-progress-row';

interface ExportFooterProps {
  format: ExportFormat;
  hasPictureOverflow: boolean;
  progress: ExportProgress | null;
  onShare: () => void;
  onCancel: () => void;
}

export function ExportFooter({
  format,
  hasPictureOverflow,
  progress,
  onShare,
  onCancel,
}: ExportFooterProps) {
  const { t } = useTranslation();

  if (progress) return <ExportProgressRow progress={progress} onCancel={onCancel} />;
  const label = hasPictureOverflow
    ? t('exports.shareWithoutPictures')
    : t('exports.share', { format: t(`exports.formats.${format}`) });
  return <Button icon="share-outline" label={label} onPress={onShare} />;
}
