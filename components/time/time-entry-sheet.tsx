import { needsRealEnd } from '@traklin/domain/time/intervals';
import type { TimeEntry } from '@traklin/domain/time/records';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/ui/delete-button';
import { FormSheet } from '@/components/ui/form-sheet';
import { Notice } from '@/components/ui/notice';
import { useTimeEntryForm, type TimeEntryFormTarget } from '@/hooks/time/use-time-entry-form';
import { useTimeRangeLabel } from '@/hooks/time/use-time-range-label';
import { useNow } from '@/hooks/use-clock';
import { useRecord } from '@/hooks/use-records';
import { useWrite } from '@/hooks/use-write';

import { TimeEntryFields } from './time-entry-fields';

const TITLE_KEYS = {
  create: 'time.entry.add',
  edit: 'time.entry.edit',
  end: 'time.realEnd.title',
} as const;

interface TimeEntrySheetProps {
  target: TimeEntryFormTarget;
  onSaved?: (day: string) => void;
  onClose: () => void;
}

export function TimeEntrySheet({ target, onSaved, onClose }: TimeEntrySheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { form, saveEntry, overlappingEntry } = useTimeEntryForm(target, onSaved);

  return (
    <FormSheet
      title={t(TITLE_KEYS[target.mode])}
      form={form}
      actions={target.entry && <DeleteEntryButton id={target.entry.id} onDeleted={onClose} />}
      footer={overlappingEntry && <OverlapNotice entry={overlappingEntry} />}
      onSubmit={saveEntry}
      onClose={onClose}
    >
      {target.mode === 'end' && (
        <Notice
          tone="warning"
          message={t(
            needsRealEnd(target.entry, now) ? 'time.realEnd.tooLong' : 'time.realEnd.invalid',
          )}
        />
      )}
      <TimeEntryFields control={form.control} entry={target.entry} />
    </FormSheet>
  );
}

function OverlapNotice({ entry }: { entry: TimeEntry }) {
  const { t } = useTranslation();
  const project = useRecord('projects', entry.projectId);
  const times = useTimeRangeLabel(entry);
  return (
    <Notice tone="danger" message={t('time.entry.overlaps', { project: project?.name, times })} />
  );
}

function DeleteEntryButton({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const submitWrite = useWrite();

  return (
    <DeleteButton
      label={t('time.entry.delete')}
      confirmTitle={t('time.entry.deleteTitle')}
      confirmMessage={t('time.entry.deleteMessage')}
      onDelete={() => submitWrite('deleteTimeEntry', { id })}
      onDeleted={onDeleted}
    />
  );
}
