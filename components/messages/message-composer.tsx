import {
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGE_PHOTOS,
  type Thread,
} from '@traklin/domain/messages/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraSheet } from '@/components/files/camera-sheet';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { useAction } from '@/hooks/use-action';
import { useAppClient } from '@/hooks/use-app-client';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useToast } from '@/hooks/use-toast';
import type { LocalFile } from '@/lib/files/local-file';
import { pickPhotos } from '@/lib/files/pickers';
import { getFieldErrorMessage } from '@/lib/i18n/error-messages';
import { queueMessage } from '@/store/messages/queue-message';

import { DraftPhotos } from './draft-photos';

export function MessageComposer({ thread, label }: { thread: Thread; label: string }) {
  const { t } = useTranslation();
  const client = useAppClient();
  const { showToast } = useToast();
  const { runAction } = useAction();
  const [body, setBody] = useState('');
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  const [openSheet, setOpenSheet] = useState<'menu' | 'camera' | null>(null);
  const hasContent = body.trim() !== '' || photos.length > 0;
  const isTooLong = body.trim().length > MAX_MESSAGE_LENGTH;
  useLeaveGuard(hasContent);

  function addPhotos(newPhotos: LocalFile[]) {
    setPhotos((currentPhotos) => [...currentPhotos, ...newPhotos]);
  }

  function reportUnreadablePhoto(name: string) {
    const reason = t('files.unreadablePhoto');
    showToast({ message: t('files.uploadFailure', { name, reason }), isError: true });
  }

  async function choosePhotos() {
    addPhotos(await pickPhotos(MAX_MESSAGE_PHOTOS - photos.length, reportUnreadablePhoto));
  }

  async function queueDraft() {
    const failedPhotos = await queueMessage(client, thread, { body, photos });
    if (failedPhotos.length === 0) return;
    addPhotos(failedPhotos);
    showToast({ message: t('messages.photosNotSent'), isError: true });
  }

  // The draft is cleared before the write, so that text typed meanwhile is not cleared with it.
  async function sendDraft() {
    setBody('');
    setPhotos([]);
    if (await runAction(queueDraft)) return;
    setBody((newText) => body + newText);
    addPhotos(photos);
  }

  return (
    <>
      {photos.length > 0 && (
        <DraftPhotos
          photos={photos}
          onRemove={(removed) => setPhotos(photos.filter((photo) => photo !== removed))}
        />
      )}
      {isTooLong && (
        <Notice tone="danger" message={getFieldErrorMessage(t, `too_long:${MAX_MESSAGE_LENGTH}`)} />
      )}
      <Row gap="sm">
        <IconButton
          icon="image-outline"
          label={t('messages.addPhoto')}
          disabled={photos.length >= MAX_MESSAGE_PHOTOS}
          onPress={() => setOpenSheet('menu')}
        />
        <Column fill>
          <Input
            multiline
            minLineCount={1}
            aria-label={label}
            placeholder={label}
            value={body}
            hasError={isTooLong}
            onChangeText={setBody}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('common.send')}
          disabled={!hasContent || isTooLong}
          onPress={() => void sendDraft()}
        />
      </Row>
      {openSheet === 'menu' && (
        <ActionSheet
          title={t('messages.addPhoto')}
          onClose={() => setOpenSheet(null)}
          actions={[
            {
              icon: 'camera-outline',
              label: t('files.takePhoto'),
              onPress: () => setOpenSheet('camera'),
            },
            {
              icon: 'images-outline',
              label: t('files.choosePhotos'),
              onPress: () => void runAction(choosePhotos),
            },
          ]}
        />
      )}
      {openSheet === 'camera' && (
        <CameraSheet onPhoto={(photo) => addPhotos([photo])} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
