import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useUploadFile } from '@/hooks/files/use-upload-file';
import { useSendMessage } from '@/hooks/messages/use-send-message';
import { useRecord } from '@/hooks/use-records';
import { useToast } from '@/hooks/use-toast';
import type { LocalFile } from '@/lib/files/local-file';
import type { PhotoTarget } from '@/lib/files/photo-target';
import { goBack } from '@/lib/navigation/go-back';

import { PhotoCapture } from './photo-capture';

interface TargetCameraProps {
  target: PhotoTarget;
  onChangeTarget: () => void;
}

export function TargetCamera({
  target: { projectId, itemId, threadId },
  onChangeTarget,
}: TargetCameraProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const uploadFile = useUploadFile();
  const sendMessage = useSendMessage();
  const project = useRecord('projects', projectId);
  const item = useRecord('items', itemId);
  const thread = useRecord('threads', threadId);
  const targetName = thread
    ? t(`messages.threadKinds.${thread.kind}`)
    : (item?.name ?? t('files.target.projectFiles'));

  async function savePhoto(photo: LocalFile) {
    if (threadId) await sendMessage({ id: threadId, projectId }, '', [photo]);
    else await uploadFile(photo, { projectId, itemId });
    showToast({ message: t('files.camera.saved') });
    // On a site visit people take many photos for the project, so the camera stays open.
    if (threadId || itemId) goBack();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={targetName}
          subtitle={project?.name}
          value={t('files.target.change')}
          hasChevron
          onPress={onChangeTarget}
        />
      </RowGroup>
      <PhotoCapture
        confirmLabel={t(threadId ? 'common.send' : 'files.upload')}
        onConfirm={savePhoto}
      />
    </>
  );
}
