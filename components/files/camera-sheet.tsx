import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { useConfirmDiscard } from '@/hooks/use-confirm-discard';
import type { LocalFile } from '@/lib/files/local-file';

import { PhotoCapture } from './photo-capture';

interface CameraSheetProps {
  onPhoto: (photo: LocalFile) => void;
  onClose: () => void;
}

/** Takes a photo for a form that is still open, without uploading it. */
export function CameraSheet({ onPhoto, onClose }: CameraSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [capturedPhoto, setCapturedPhoto] = useState<LocalFile | null>(null);

  function acceptPhoto(photo: LocalFile) {
    onPhoto(photo);
    onClose();
  }

  async function requestClose() {
    if (!capturedPhoto || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={t('files.camera.title')} onClose={requestClose}>
      <PhotoCapture
        photo={capturedPhoto}
        onChange={setCapturedPhoto}
        confirmLabel={t('files.camera.usePhoto')}
        onConfirm={acceptPhoto}
      />
    </Sheet>
  );
}
