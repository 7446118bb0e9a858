import { callFieldsSchema, scopeSchema, type CallFields } from '@traklin/domain/calls/inputs';
import {
  MAX_VIDEO_PARTICIPANT_COUNT,
  repeatSchema,
  type Call,
} from '@traklin/domain/calls/records';
import { z } from 'zod';

/** `startsAt` is empty until a time is chosen. */
const callTimeFormSchema = z.object({
  startsAt: z.string().min(1, 'call_time_required'),
  scope: scopeSchema,
});

export function createNewTimeFormSchema(currentStartsAt: string) {
  return callTimeFormSchema.refine(({ startsAt }) => startsAt !== currentStartsAt, {
    path: ['startsAt'],
    error: 'call_time_unchanged',
  });
}

export const callFormSchema = callFieldsSchema
  .extend({
    ...callTimeFormSchema.shape,
    /** The participants other than the current user. */
    participantIds: callFieldsSchema.shape.participantIds.min(1, 'participants_required'),
    intervalWeeks: repeatSchema.shape.intervalWeeks.nullable(),
    occurrenceCount: repeatSchema.shape.occurrenceCount,
  })
  .refine(
    ({ medium, participantIds }) =>
      medium === 'phone' || participantIds.length < MAX_VIDEO_PARTICIPANT_COUNT,
    { path: ['participantIds'], error: 'too_many_video_participants' },
  );
export type CallFormValues = z.infer<typeof callFormSchema>;

export const SINGLE_CALL_VALUES = {
  scope: 'this',
  intervalWeeks: null,
  occurrenceCount: 4,
} as const;

export function getCallFormValues(call: Call, userId: string): CallFormValues {
  const participantIds = call.participantIds.filter((participantId) => participantId !== userId);
  return { ...SINGLE_CALL_VALUES, ...callFieldsSchema.parse(call), participantIds };
}

/** Participants keep their order in `original`, so an unchanged selection is not an edit. */
export function getCallFields(values: CallFormValues, original: Call, userId: string): CallFields {
  const selectedIds = [userId, ...values.participantIds];
  const keptIds = original.participantIds.filter((keptId) => selectedIds.includes(keptId));
  const participantIds = [...new Set([...keptIds, ...selectedIds])];
  return { ...callFieldsSchema.parse(values), participantIds };
}
