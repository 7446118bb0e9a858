import { findLink } from '@traklin/domain/share-import/find-link';
import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProjectField } from '@/components/projects/project-field';
import { RoomField } from '@/components/rooms/room-field';
import { Button } from '@/components/ui/button';
import { FormPage } from '@/components/ui/form-page';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/use-action';
import { useIsOnline } from '@/hooks/use-sync';
import { useToast } from '@/hooks/use-toast';
import { useZodForm } from '@/hooks/use-zod-form';
import { importRequestSchema, type ImportRequest } from '@/lib/share-import/import-form';

interface ImportRequestFormProps {
  defaultValues: ImportRequest;
  /** Shown above the fields. */
  children: ReactNode;
  onSubmit: (request: ImportRequest) => void;
}

export function ImportRequestForm({ defaultValues, children, onSubmit }: ImportRequestFormProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { runAction } = useAction();
  const isOnline = useIsOnline();
  const form = useZodForm(importRequestSchema, defaultValues);
  const { control } = form;
  const [url, projectId] = useWatch({ control, name: ['url', 'projectId'] });

  // iOS asks for permission at each read, so the clipboard is read only after a tap.
  async function pasteLink() {
    const link = findLink(await Clipboard.getStringAsync());
    if (link) form.setValue('url', link, { shouldDirty: true, shouldValidate: true });
    else showToast({ message: t('shareImport.noLinkCopied'), isError: true });
  }

  return (
    <FormPage
      title={t('shareImport.title')}
      form={form}
      submitLabel={t('common.continue')}
      onSubmit={onSubmit}
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('shareImport.offline')} />
      )}
      {children}
      <TextField
        control={control}
        name="url"
        kind="url"
        label={t('shareImport.link')}
        hint={url === '' ? t('shareImport.linkHint') : undefined}
      />
      {url === '' && (
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('shareImport.paste')}
          onPress={() => runAction(pasteLink)}
        />
      )}
      <ProjectField
        control={control}
        name="projectId"
        onChange={() => form.setValue('roomId', '')}
      />
      <RoomField control={control} name="roomId" label={t('rooms.room')} projectId={projectId} />
    </FormPage>
  );
}
