import { bigint, customType } from 'drizzle-orm/pg-core';

/** A timestamp that reads and writes as the domain's ISO 8601 string. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A 64-bit integer whose values stay below Number.MAX_SAFE_INTEGER, such as an amount. */
export const safeInteger = () => bigint({ mode: 'number' });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
