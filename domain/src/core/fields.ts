import { z } from 'zod';

import { isCurrency } from '../money/currencies';
import { getFieldErrorCode } from './field-errors';

// Every schema reports error codes instead of prose, so that forms and the API share messages.
z.config({ customError: getFieldErrorCode });

export const MAX_NAME_LENGTH = 120;
const MAX_NOTE_LENGTH = 2_000;
const MAX_URL_LENGTH = 2_000;
/** Multiplied by the largest item quantity, this stays below Number.MAX_SAFE_INTEGER. */
export const MAX_AMOUNT_MINOR = 100_000_000_000;

const LONE_SURROGATE = /[\uD800-\uDFFF]/u;
/** Intl accepts ambiguous abbreviations, reading IST as India, but Temporal throws on them. */
const ZONE_ABBREVIATION = /^(?!UTC|GMT)[A-Z]{3}$/i;
const SUPPORTED_YEAR = /^(19|20|21)\d\d-/;

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(value: string): boolean {
  return !value.includes('\0') && !LONE_SURROGATE.test(value);
}

function isTimeZone(timeZone: string): boolean {
  if (ZONE_ABBREVIATION.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength).refine(isStorableText, 'invalid_characters');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const idSchema = z.guid().toLowerCase();

/** A list of ids with duplicates removed. */
export function createIdListSchema(maxCount: number) {
  return z
    .array(idSchema)
    .max(maxCount)
    .overwrite((ids) => [...new Set(ids)]);
}

/** A calendar date, `YYYY-MM-DD`. It has no time zone. */
export const dateSchema = z.iso.date('invalid_date').regex(SUPPORTED_YEAR, 'invalid_date');

/** An instant, normalised to UTC with milliseconds so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'invalid_date' })
  .regex(SUPPORTED_YEAR, 'invalid_date')
  .overwrite((value) => new Date(value).toISOString());

export const timeZoneSchema = z.string().trim().max(64).refine(isTimeZone, 'invalid_time_zone');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .check(z.email('invalid_email'));

export const webUrlSchema = createTextSchema(MAX_URL_LENGTH).regex(
  /^https?:\/\/[^\s/?#]+\S*$/i,
  'invalid_url',
);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrency, 'invalid_currency');

export const signedAmountSchema = z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR);
export const amountSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

/** The input of an endpoint that takes only the id in its path. */
export const idInputSchema = z.object({ id: idSchema });
