import { buildConflictResolutions } from '@traklin/domain/core/edit';
import type { EndpointInput } from '@traklin/domain/endpoints';

import { useAppStore } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { hasErrorCode } from '@/lib/api/errors';
import { listEnteredFields } from '@/lib/sync/entry-fields';
import { selectRecord } from '@/store/records/selectors';

import { useConflictPrompt } from './use-conflict-prompt';

const EDITED_KINDS = {
  updateProject: 'projects',
  updateTask: 'tasks',
  updateMilestone: 'milestones',
  updateRoom: 'rooms',
  updateItem: 'items',
  updateInvoice: 'invoices',
  updateTimeEntry: 'timeEntries',
  updateCall: 'calls',
  updateMe: 'users',
  updateStudio: 'studios',
} as const;

/**
 * Returns a function that submits a form's edit, or nothing when `edit` is null. If someone changed
 * the same field while the form was open, it asks which value to keep.
 */
export function useSaveEdit() {
  const store = useAppStore();
  const submitWrite = useWrite();
  const chooseVersion = useConflictPrompt();

  /** Resolves to the edit that was saved, which lacks the fields whose other value was kept. */
  return async function saveEdit<Name extends keyof typeof EDITED_KINDS>(
    endpointName: Name,
    edit: EndpointInput<Name> | null,
    linkedFields: readonly string[] = [],
  ): Promise<EndpointInput<Name> | null> {
    if (!edit) return null;

    async function submitEdit(input: EndpointInput<Name>) {
      await submitWrite(endpointName, input);
      return input;
    }

    return submitEdit(edit).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'edit_conflict')) throw error;
      const id = 'id' in edit ? edit.id : null;
      const theirs = {
        ...selectRecord(store.getState(), EDITED_KINDS[endpointName], id),
        // The server's refusal can hold values that the replica does not have yet.
        ...(error.details?.current as object),
      };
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
      return submitEdit(edits[version]);
    });
  };
}
