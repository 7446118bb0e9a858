import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import type { LocalFile } from '@/lib/files/local-file';

import { PhotoCapture } from './photo-capture';

interface CameraSheetProps {
  onPhoto: (photo: LocalFile) => void;
  onClose: () => void;
}

/** Takes a photo for a form that is still open, without uploading it. */
export function CameraSheet({ onPhoto, onClose }: CameraSheetProps) {
  const { t } = useTranslation();

  function acceptPhoto(photo: LocalFile) {
    onPhoto(photo);
    onClose();
  }

  return (
    <Sheet title={t('files.camera.title')} onClose={onClose}>
      <PhotoCapture confirmLabel={t('files.camera.usePhoto')} onConfirm={acceptPhoto} />
    </Sheet>
  );
}
