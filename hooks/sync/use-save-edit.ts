import { buildConflictResolutions } from '@traklin/domain/core/edit';
import type { EndpointInput } from '@traklin/domain/endpoints';

import { useAppStore } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { hasErrorCode } from '@/lib/api/errors';
import { selectRecord } from '@/store/records/selectors';

import { listEnteredFields } from './entry-fields';
import { useConflictPrompt } from './use-conflict-prompt';

const EDITED_KINDS = {
  updateProject: 'projects',
  updateTask: 'tasks',
  updateMilestone: 'milestones',
  updateRoom: 'rooms',
  updateItem: 'items',
  updateInvoice: 'invoices',
  updateTimeEntry: 'timeEntries',
} as const;

/**
 * Returns a function that submits a form's edit, or nothing when `edit` is null. If a synced change
 * to the same field arrived while the form was open, it asks which value to keep.
 */
export function useSaveEdit() {
  const store = useAppStore();
  const submitWrite = useWrite();
  const chooseVersion = useConflictPrompt();

  return async function saveEdit<Name extends keyof typeof EDITED_KINDS>(
    endpointName: Name,
    edit: EndpointInput<Name> | null,
    linkedFields: readonly string[] = [],
  ): Promise<void> {
    if (!edit) return;
    await submitWrite(endpointName, edit).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'edit_conflict')) throw error;
      const theirs = { ...selectRecord(store.getState(), EDITED_KINDS[endpointName], edit.id) };
      const conflictingFields = Object.keys(error.fields ?? {});
      const { conflict, edits } = buildConflictResolutions(
        edit,
        theirs,
        conflictingFields,
        linkedFields,
      );
      const version = await chooseVersion(listEnteredFields(conflict), {
        mine: { ...theirs, ...edit },
        theirs,
      });
      if (!version) throw error;
      await submitWrite(endpointName, edits[version]);
    });
  };
}
