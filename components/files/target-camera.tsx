import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useAppClient } from '@/hooks/use-app-client';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useRecord } from '@/hooks/use-records';
import { useToast } from '@/hooks/use-toast';
import type { LocalFile } from '@/lib/files/local-file';
import type { PhotoTarget } from '@/lib/files/photo-target';
import { goBack } from '@/lib/navigation/go-back';
import { queueMessage } from '@/store/messages/queue-message';

import { PhotoCapture } from './photo-capture';
import { PhotoTargetForm } from './photo-target-form';

interface TargetCameraProps {
  target: PhotoTarget;
  onChangeTarget: (target: PhotoTarget) => void;
}

export function TargetCamera({
  target: { projectId, itemId, threadId },
  onChangeTarget,
}: TargetCameraProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { runAction, isPending } = useAction();
  const client = useAppClient();
  const [capturedPhoto, setCapturedPhoto] = useState<LocalFile | null>(null);
  const [isChangingTarget, setIsChangingTarget] = useState(false);
  const project = useRecord('projects', projectId);
  const item = useRecord('items', itemId);
  const thread = useRecord('threads', threadId);
  const targetName = thread
    ? t(`messages.threadKinds.${thread.kind}`)
    : (item?.name ?? t('files.target.projectFiles'));

  useLeaveGuard(capturedPhoto !== null && !isPending);

  function selectTarget(target: PhotoTarget) {
    onChangeTarget(target);
    setIsChangingTarget(false);
  }

  async function savePhoto(photo: LocalFile) {
    if (threadId)
      await queueMessage(client, { id: threadId, projectId }, { body: '', photos: [photo] });
    else await client.queueUpload(photo, { projectId, itemId });
    setCapturedPhoto(null);
    showToast({ message: t('files.camera.saved') });
    // On a site visit people take many photos for the project, so the camera stays open.
    if (threadId || itemId) goBack();
  }

  if (isChangingTarget)
    return <PhotoTargetForm initialProjectId={projectId} onSelect={selectTarget} />;

  return (
    <>
      <RowGroup>
        <ListRow
          title={targetName}
          subtitle={project?.name}
          accessory={<Text tone="muted">{t('files.target.change')}</Text>}
          hasChevron
          onPress={() => setIsChangingTarget(true)}
        />
      </RowGroup>
      <PhotoCapture
        photo={capturedPhoto}
        confirmLabel={t(threadId ? 'common.send' : 'files.upload')}
        isSaving={isPending}
        onChange={setCapturedPhoto}
        onConfirm={(photo) => void runAction(() => savePhoto(photo))}
      />
    </>
  );
}
