import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../core/fields';

export const MAX_QUESTION_LENGTH = 500;

/** A link from an answer to the screen, by its route in the app, that supports it. */
const assistantSourceSchema = z.object({
  title: z.string(),
  path: z.string(),
  detail: z.string().optional(),
  /** The line of the answer that consists of this source's `title` and `detail`, if any. */
  lineIndex: z.int().min(0).optional(),
});
export type AssistantSource = z.infer<typeof assistantSourceSchema>;

export const assistantAnswerSchema = z.object({
  answer: z.string(),
  sources: z.array(assistantSourceSchema),
});
export type AssistantAnswer = z.infer<typeof assistantAnswerSchema>;

export const assistantTurnSchema = z.object({
  id: idSchema,
  userId: idSchema,
  question: createTextSchema(MAX_QUESTION_LENGTH).min(1),
  ...assistantAnswerSchema.shape,
  at: instantSchema,
});
export type AssistantTurn = z.infer<typeof assistantTurnSchema>;
