import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoTargetForm } from '@/components/files/photo-target-form';
import { TargetCamera } from '@/components/files/target-camera';
import { Page } from '@/components/ui/page';
import type { PhotoTarget } from '@/lib/files/photo-target';

export default function CameraScreen() {
  const { t } = useTranslation();
  const { projectId, itemId, threadId } =
    useLocalSearchParams<Partial<Record<keyof PhotoTarget, string>>>();
  const [target, setTarget] = useState<PhotoTarget | null>(
    projectId ? { projectId, itemId, threadId } : null,
  );

  return (
    <Page title={t('files.camera.title')}>
      {target ? (
        <TargetCamera target={target} onChangeTarget={setTarget} />
      ) : (
        <PhotoTargetForm onSelect={setTarget} />
      )}
    </Page>
  );
}
