import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { useAction } from '@/hooks/use-action';
import type { LocalFile } from '@/lib/files/local-file';

import { CameraPermissionGate } from './camera-permission-gate';
import { captureStyles } from './capture-styles';
import { Viewfinder } from './viewfinder';

interface PhotoCaptureProps {
  confirmLabel: string;
  /** The preview stays when this rejects, so the photo is not lost. */
  onConfirm: (photo: LocalFile) => unknown;
}

/** The camera, then a preview of the photo with Retake and a confirm button. */
export function PhotoCapture({ confirmLabel, onConfirm }: PhotoCaptureProps) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const [photo, setPhoto] = useState<LocalFile | null>(null);

  async function confirmPhoto(confirmedPhoto: LocalFile) {
    if (await runAction(() => onConfirm(confirmedPhoto))) setPhoto(null);
  }

  if (!photo) {
    return (
      <CameraPermissionGate>
        <Viewfinder onCapture={setPhoto} />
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
          onPress={() => setPhoto(null)}
        />
        <Button
          fill
          label={confirmLabel}
          isLoading={isPending}
          onPress={() => void confirmPhoto(photo)}
        />
      </Row>
    </>
  );
}
