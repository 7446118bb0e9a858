import { z } from 'zod';

import { MINUTES_PER_DAY } from '../core/dates';
import {
  createTextSchema,
  currencySchema,
  emailSchema,
  idSchema,
  nameSchema,
  shortTextSchema,
  timeZoneSchema,
} from '../core/fields';
import { ALL_ROLES } from '../core/roles';
import { NOTIFICATION_KINDS } from '../notifications/kinds';

const phoneSchema = createTextSchema(40);
export const addressSchema = createTextSchema(300);
export const taxRateSchema = z.int().min(0).max(10_000);

export const studioSchema = z.object({
  id: idSchema,
  name: nameSchema,
  defaultCurrency: currencySchema,
  weekStart: z.enum(['sun', 'mon']),
  timeZone: timeZoneSchema,
  logoFileId: idSchema.nullable(),
  address: addressSchema,
  /** The only phone number of the studio that clients see. */
  phone: phoneSchema,
  /** ISO 3166-1 alpha-2. */
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  taxNumber: shortTextSchema,
  bankDetails: createTextSchema(500),
  defaultTaxRateBps: taxRateSchema.nullable(),
  paymentTermsDays: z.int().min(0).max(365),
  nextInvoiceNumber: z.int().min(1).max(999_999_999),
});
export type Studio = z.infer<typeof studioSchema>;

/** One working interval, in minutes from midnight in the user's zone. Weekday 0 is Sunday. */
const workingIntervalSchema = z
  .object({
    weekday: z.int().min(0).max(6),
    startMinute: z.int().min(0).max(MINUTES_PER_DAY),
    endMinute: z.int().min(0).max(MINUTES_PER_DAY),
  })
  .refine((interval) => interval.startMinute < interval.endMinute, {
    path: ['endMinute'],
    error: 'end_before_start',
  });
export type WorkingInterval = z.infer<typeof workingIntervalSchema>;

export const userSchema = z.object({
  id: idSchema,
  studioId: idSchema,
  role: z.enum(ALL_ROLES),
  status: z.enum(['invited', 'active', 'deactivated', 'deleted']),
  displayName: nameSchema,
  /** Null for a deleted account, and in a client's view of other people. */
  email: emailSchema.nullable(),
  phone: phoneSchema,
  locale: z.enum(['en', 'he', 'system']),
  appLock: z.boolean(),
  timeZone: timeZoneSchema,
  /** Null means the default hours on the working days that `Studio.weekStart` implies. */
  workingHours: z.array(workingIntervalSchema).max(28).nullable(),
  callBufferMin: z.int().min(0).max(240),
  callNoticeHours: z.int().min(0).max(720),
  /** Null turns call reminders off. */
  callReminderMin: z
    .int()
    .min(0)
    .max(7 * MINUTES_PER_DAY)
    .nullable(),
  mutedNotifications: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
});
export type User = z.infer<typeof userSchema>;
