import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../core/fields';

/** A link from an answer to the screen, by its route in the app, that supports it. */
export const assistantSourceSchema = z.object({ title: z.string(), path: z.string() });
export type AssistantSource = z.infer<typeof assistantSourceSchema>;

export const assistantTurnSchema = z.object({
  id: idSchema,
  userId: idSchema,
  question: createTextSchema(500).min(1),
  answer: z.string(),
  sources: z.array(assistantSourceSchema),
  at: instantSchema,
});
export type AssistantTurn = z.infer<typeof assistantTurnSchema>;
