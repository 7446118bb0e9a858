import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { useProjectUploads } from '@/hooks/files/use-project-uploads';
import { pickDocuments, pickPhotos } from '@/lib/files/pickers';

const MAX_PHOTOS_PER_SELECTION = 50;

export function AddFileButtons({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const { uploadPickedFiles, isPending } = useProjectUploads(projectId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Row>
      <Button
        fill
        icon="camera-outline"
        label={t('files.camera.title')}
        onPress={() => router.push({ pathname: '/camera', params: { projectId } })}
      />
      <Button
        fill
        variant="secondary"
        icon="cloud-upload-outline"
        label={t('files.upload')}
        isLoading={isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('files.upload')}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: 'images-outline',
              label: t('files.choosePhotos'),
              onPress: () =>
                void uploadPickedFiles((onFailure) =>
                  pickPhotos(MAX_PHOTOS_PER_SELECTION, onFailure),
                ),
            },
            {
              icon: 'document-outline',
              label: t('files.chooseFiles'),
              description: t('files.sizeLimit'),
              onPress: () => void uploadPickedFiles(pickDocuments),
            },
          ]}
        />
      )}
    </Row>
  );
}
