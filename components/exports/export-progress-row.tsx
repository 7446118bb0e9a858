import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { ExportProgress } from '@/lib/exports/write-export';

export interface ExportProgressProps {
  progress: ExportProgress;
  onCancel: () => void;
}

export function ExportProgressRow({ progress, onCancel }: ExportProgressProps) {
  const { t } = useTranslation();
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
