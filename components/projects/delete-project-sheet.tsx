import { countProjectContents, hasReceivedPayment } from '@traklin/domain/projects/contents';
import { deleteProjectSchema } from '@traklin/domain/projects/inputs';
import type { Project } from '@traklin/domain/projects/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { DetailRow } from '@/components/ui/detail-row';
import { FormSheet } from '@/components/ui/form-sheet';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';
import { selectRecordReader } from '@/store/records/selectors';

interface DeleteProjectSheetProps {
  project: Project;
  onClose: () => void;
}

export function DeleteProjectSheet(props: DeleteProjectSheetProps) {
  const isRefused = useStoreSelector((state) =>
    hasReceivedPayment(selectRecordReader(state), props.project.id),
  );
  return isRefused ? <RefusalSheet {...props} /> : <ConfirmationSheet {...props} />;
}

function RefusalSheet({ project, onClose }: DeleteProjectSheetProps) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const { runAction } = useAction();

  async function markProjectDone() {
    if (await runAction(() => submitWrite('updateProject', { id: project.id, status: 'done' })))
      onClose();
  }

  return (
    <Sheet
      title={t('projects.deletion.title')}
      onClose={onClose}
      footer={
        project.status !== 'done' && (
          <Button label={t('projects.deletion.markDone')} onPress={markProjectDone} />
        )
      }
    >
      <Notice tone="warning" message={t('errors.project_has_payments')} />
    </Sheet>
  );
}

function ConfirmationSheet({ project, onClose }: DeleteProjectSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const submitWrite = useWrite();
  const records = useStoreSelector(selectRecordReader);
  const form = useZodForm(deleteProjectSchema, { id: project.id, name: '' });
  const counts = countProjectContents(records, project.id);
  const kinds = (Object.keys(counts) as (keyof typeof counts)[]).filter((kind) => counts[kind] > 0);

  async function handleSubmit(values: z.output<typeof deleteProjectSchema>) {
    await submitWrite('deleteProject', values);
    router.dismissTo('/');
  }

  return (
    <FormSheet
      title={t('projects.deletion.title')}
      form={form}
      submitLabel={t('projects.deletion.title')}
      isDestructive
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Notice tone="warning" message={t('projects.deletion.warning')} />
      {kinds.length > 0 && (
        <Section title={t('projects.deletion.contentsTitle')}>
          <RowGroup>
            {kinds.map((kind) => (
              <DetailRow
                key={kind}
                label={t(`projects.deletion.contents.${kind}`)}
                value={formatNumber(counts[kind])}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('projects.deletion.typeName', { name: project.name })}
      />
    </FormSheet>
  );
}
