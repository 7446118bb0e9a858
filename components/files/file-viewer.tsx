import { isStaff } from '@traklin/domain/core/roles';
import { isImage } from '@traklin/domain/files/images';
import type { StoredFile } from '@traklin/domain/files/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { useShareFile } from '@/hooks/files/use-share-file';
import { useCurrentUser } from '@/hooks/use-account';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { useWrite } from '@/hooks/use-write';
import { goBack } from '@/lib/navigation/go-back';

import { FileImage } from './file-image';
import { ZoomView } from './zoom-view';

export function FileViewer({ file }: { file: StoredFile }) {
  const { t } = useTranslation();
  const { formatDateTime, formatFileSize, joinParts } = useFormat();
  const submitWrite = useWrite();
  const { runConfirmedAction } = useConfirmedAction();
  const { shareFile, openFile, isPreparing } = useShareFile(file);
  const uploader = useRecord('users', file.uploadedBy);
  const item = useRecord('items', file.itemId);
  const canDelete = isStaff(useCurrentUser()) && !file.messageId;
  const title = item?.name ?? file.name;

  async function deleteFile() {
    const isItemPicture = item?.imageFileId === file.id;
    const question = {
      title: t('files.deleteQuestion'),
      message: t(isItemPicture ? 'files.deleteItemPictureMessage' : 'files.deleteMessage', {
        name: title,
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await runConfirmedAction(question, () => submitWrite('deleteFile', { id: file.id })))
      goBack();
  }

  return (
    <Page
      title={title}
      body="fixed"
      actions={
        <>
          {canDelete && (
            <IconButton
              icon="trash-outline"
              label={t('common.delete')}
              onPress={() => void deleteFile()}
            />
          )}
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            disabled={isPreparing}
            onPress={() => void shareFile()}
          />
        </>
      }
      footer={
        <Text variant="caption" tone="muted" align="center">
          {joinParts(
            uploader?.displayName,
            formatDateTime(file.createdAt),
            formatFileSize(file.sizeBytes),
          )}
        </Text>
      }
    >
      {isImage(file) ? (
        <ZoomView>
          <FileImage
            fileId={file.id}
            variant="full"
            contentFit="contain"
            label={title}
            style={styles.picture}
          />
        </ZoomView>
      ) : (
        <EmptyState icon="document-text-outline" title={file.name} message={t('files.openHint')}>
          <Button
            icon="open-outline"
            label={t('files.open')}
            isLoading={isPreparing}
            onPress={() => void openFile()}
          />
        </EmptyState>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, backgroundColor: 'transparent' } });
