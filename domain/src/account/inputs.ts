import { z } from 'zod';

import { createEditSchema } from '../core/edit';
import { emailSchema, shortTextSchema, timeZoneSchema } from '../core/fields';
import { studioSchema, userSchema } from './records';
import { languageSchema } from './session';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

const typedPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const tokenSchema = z.string().trim().min(1).max(512);

const deviceFields = {
  deviceName: shortTextSchema.optional(),
  /** The language that the app shows. Mail to a user whose locale is `system` uses it. */
  language: languageSchema.optional(),
};

export const loginSchema = z.object({
  email: emailSchema,
  password: typedPasswordSchema,
  ...deviceFields,
});
export const logoutSchema = z.object({ refreshToken: tokenSchema });
export const refreshSchema = z.object({ refreshToken: tokenSchema, ...deviceFields });

export const passwordResetSchema = z.object({
  email: emailSchema,
  language: deviceFields.language,
});
export const setPasswordSchema = z.object({
  token: tokenSchema,
  password: newPasswordSchema,
  /** The device's zone, which an invited user adopts. */
  timeZone: timeZoneSchema.optional(),
});
export const changePasswordSchema = z.object({
  currentPassword: typedPasswordSchema,
  newPassword: newPasswordSchema,
});
export const deleteAccountSchema = z.object({ password: typedPasswordSchema });

export const inviteUserSchema = userSchema
  .pick({ id: true, displayName: true, role: true, phone: true, timeZone: true })
  .partial({ phone: true, timeZone: true })
  .extend({
    email: emailSchema,
    /** The language of the invitation. The default is the inviter's. */
    language: languageSchema.optional(),
  });

export const updateUserSchema = createEditSchema(
  userSchema.pick({ role: true, displayName: true, phone: true }),
);

export const profileFieldsSchema = userSchema.omit({
  id: true,
  studioId: true,
  role: true,
  status: true,
  email: true,
});
export const updateMeSchema = createEditSchema(profileFieldsSchema).omit({ id: true });

export const studioFieldsSchema = studioSchema.omit({ id: true });
export const updateStudioSchema = createEditSchema(studioFieldsSchema).omit({ id: true });
