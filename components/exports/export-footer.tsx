import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { ExportFormat } from '@/lib/exports/options';
import type { ExportProgress } from '@/lib/exports/write-export';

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

  if (progress) {
    const stepLabel = t(`exports.progress.${progress.step}`);
    return (
      <Row gap="lg">
        <Column fill gap="sm">
          <Text variant="label">{stepLabel}</Text>
          <ProgressBar value={progress.fraction} label={stepLabel} />
        </Column>
        <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
      </Row>
    );
  }
  const label = hasPictureOverflow
    ? t('exports.shareWithoutPictures')
    : t('exports.share', { format: t(`exports.formats.${format}`) });
  return <Button icon="share-outline" label={label} onPress={onShare} />;
}
