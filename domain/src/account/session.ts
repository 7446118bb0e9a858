import { z } from 'zod';

import { idSchema, instantSchema } from '../core/fields';
import { studioSchema, userSchema } from './records';

export const languageSchema = z.enum(['en', 'he']);
export type Language = z.infer<typeof languageSchema>;

/** The answer to a login and to a refresh. */
export const sessionGrantSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
  studio: studioSchema,
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

/** One signed-in device. */
export const deviceSessionSchema = z.object({
  id: idSchema,
  /** Empty when the device gave no name. */
  deviceName: z.string(),
  createdAt: instantSchema,
  /** The time of the latest login or refresh. */
  lastUsedAt: instantSchema,
  isCurrent: z.boolean(),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
