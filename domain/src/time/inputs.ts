import { createEditSchema } from '../core/edit';
import { instantSchema } from '../core/fields';
import { timeEntrySchema } from './records';

const timeEntryFieldsSchema = timeEntrySchema.pick({
  projectId: true,
  start: true,
  end: true,
  day: true,
  note: true,
});

export const createTimeEntrySchema = timeEntryFieldsSchema
  .partial({ end: true, day: true, note: true })
  .extend({ id: timeEntrySchema.shape.id });

/** `was.end` is null when the edit stops a timer. `end` is never null: no entry can be reopened. */
export const updateTimeEntrySchema = createEditSchema(timeEntryFieldsSchema).extend({
  end: instantSchema.optional(),
});
