import { parseArgs } from 'node:util';

import {
  currencySchema,
  emailSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  timeZoneSchema,
} from '@traklin/domain/core/fields';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { createStudio } from './account/create-studio';
import { buildPasswordUrl } from './account/password-links';
import { users } from './account/tables';
import { createDatabase, createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { createLogger, describeError } from './logger';
import { commandEnvironmentSchema, loadEnvironment, parseEnvironment } from './settings';

const USAGE = `Usage: npm run studio:create -- --name NAME --email ADDRESS --currency CODE --time-zone ZONE
  --currency    an ISO 4217 code, such as EUR
  --time-zone   an IANA name, such as Europe/Berlin
  --admin-name  optional; the default is the part of the address before the @`;

const optionsSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  currency: currencySchema,
  'time-zone': timeZoneSchema,
  'admin-name': nameSchema.optional(),
});

function parseOptions(): z.output<typeof optionsSchema> {
  const names = Object.keys(optionsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(names.map((name) => [name, { type: 'string' as const }])),
  });
  const result = optionsSchema.safeParse(values);
  if (result.success) return result.data;
  const invalidOptions = new Set(result.error.issues.map(({ path }) => `--${path.join('.')}`));
  throw new Error(`Missing or invalid: ${[...invalidOptions].join(', ')}\n${USAGE}`);
}

async function runCommand(): Promise<void> {
  const { name, email, currency, 'time-zone': timeZone, 'admin-name': adminName } = parseOptions();
  const environment = parseEnvironment(commandEnvironmentSchema, loadEnvironment());
  const logger = createLogger('error');
  await migrateDatabase(environment.DATABASE_URL, logger);

  const db = createDatabase(createPool(environment.DATABASE_URL, 1, logger));
  try {
    if ((await db.$count(users, eq(users.email, email))) > 0)
      throw new Error(`${email} already has an account`);
    const displayName = adminName ?? email.replace(/@.*/, '').slice(0, MAX_NAME_LENGTH);
    const { token } = await createStudio(
      db,
      { name, defaultCurrency: currency, timeZone },
      { email, displayName },
    );
    console.log(`Created ${name}. Send ${email} this link, which works once within 14 days:`);
    console.log(buildPasswordUrl(environment.PUBLIC_URL, token));
  } finally {
    await db.$client.end();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(`No studio was created. ${describeError(error)}`);
  process.exitCode = 1;
}
