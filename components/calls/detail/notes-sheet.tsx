import { callNotesSchema } from '@traklin/domain/calls/inputs';
import type { Call } from '@traklin/domain/calls/records';
import { buildEdit } from '@traklin/domain/core/edit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

export function NotesSheet({ call, onClose }: { call: Call; onClose: () => void }) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const [initialNotes] = useState(call.notes);
  const form = useZodForm(callNotesSchema, { notes: initialNotes });
  // Colleagues often write up a call at the same time; their new lines are kept on save.
  const initialLines = initialNotes.split('\n');
  const addedLines = call.notes.split('\n').filter((line) => line && !initialLines.includes(line));

  async function saveNotes({ notes }: { notes: string }) {
    const edit = buildEdit(call, { notes: [notes, ...addedLines].join('\n') });
    if (edit) await submitWrite('updateCallNotes', edit);
  }

  return (
    <FormSheet
      title={t('calls.notes.title')}
      subtitle={t('calls.notes.privacy')}
      form={form}
      onSubmit={saveNotes}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="notes"
        label={t('calls.notes.field')}
        hint={t('calls.notes.hint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
