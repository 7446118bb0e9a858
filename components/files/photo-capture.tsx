import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import type { LocalFile } from '@/lib/files/local-file';

import { CameraPermissionGate } from './camera-permission-gate';
import { captureStyles } from './capture-styles';
import { Viewfinder } from './viewfinder';

interface PhotoCaptureProps {
  /** The captured photo that awaits confirmation. */
  photo: LocalFile | null;
  confirmLabel: string;
  isSaving?: boolean;
  onChange: (photo: LocalFile | null) => void;
  onConfirm: (photo: LocalFile) => void;
}

/** The camera, then a preview of the photo with Retake and a confirm button. */
export function PhotoCapture({
  photo,
  confirmLabel,
  isSaving,
  onChange,
  onConfirm,
}: PhotoCaptureProps) {
  const { t } = useTranslation();

  if (!photo) {
    return (
      <CameraPermissionGate>
        <Viewfinder onCapture={onChange} />
      </CameraPermissionGate>
    );
  }
  return (
    <>
      <Image
        source={{ uri: photo.uri }}
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel={t('files.camera.preview')}
        style={captureStyles.frame}
      />
      <Row>
        <Button
          fill
          variant="neutral"
          label={t('files.camera.retake')}
          disabled={isSaving}
          onPress={() => onChange(null)}
        />
        <Button fill label={confirmLabel} isLoading={isSaving} onPress={() => onConfirm(photo)} />
      </Row>
    </>
  );
}
