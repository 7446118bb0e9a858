import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { z } from 'zod';

export interface Settings {
  databaseUrl: string;
  /** Connections for requests. Sockets and jobs take up to four more. */
  databasePoolSize: number;
  host: string;
  /** 0 takes any free port. */
  port: number;
  /** The base of links in mail. When absent, the address that the server listens on. */
  publicUrl?: string;
  authSecret: string;
  mailFrom: string;
  filesDirectory: string;
  turn?: { urls: string[]; secret: string };
  /** Express's `trust proxy`: a number of hops, or a list of addresses and subnets. */
  trustProxy?: number | string;
  appStoreUrl?: string;
  playStoreUrl?: string;
}

const MIN_SECRET_LENGTH = 32;

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({ protocol, error: `must be an address such as ${example}` });
}

function createIntegerSchema(minimum: number, maximum: number) {
  return z.coerce
    .number(`must be an integer from ${minimum} to ${maximum}`)
    .int()
    .min(minimum)
    .max(maximum);
}

const webUrlSchema = createUrlSchema(/^https?$/, 'https://example.com');

/** What the operator's commands need. */
export const commandEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string('must be an address such as postgres://user@host/database')
    .regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: webUrlSchema.overwrite((url) => url.replace(/\/+$/, '')),
});

export const serverEnvironmentSchema = commandEnvironmentSchema
  .extend({
    DATABASE_POOL_SIZE: createIntegerSchema(2, 200).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    AUTH_SECRET: z
      .string(`must have at least ${MIN_SECRET_LENGTH} characters`)
      .min(MIN_SECRET_LENGTH),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host'),
    MAIL_FROM: z.string('must be an address such as Traklin <mail@example.com>').includes('@'),
    FILES_DIR: z.string(),
    TURN_URLS: z.string().optional(),
    TURN_SECRET: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
    APP_STORE_URL: webUrlSchema.optional(),
    PLAY_STORE_URL: webUrlSchema.optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
  })
  .refine((environment) => !environment.TURN_URLS || environment.TURN_SECRET, {
    path: ['TURN_SECRET'],
  });

/** Returns the process's variables, after adding those of `.env` that it does not have. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/** Parses environment variables, or throws one error that names each missing or invalid one. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = path.join('.');
    return `${name} ${name in values ? message : 'is not set'}`;
  });
  throw new Error(`${problems.join('; ')}. See .env.example.`);
}

/** `true` means one proxy: trusting every hop would let a caller choose their own address. */
function parseTrustProxy(value: string | undefined): Settings['trustProxy'] {
  if (value === undefined || value === 'false') return undefined;
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
}

export function buildSettings(environment: z.output<typeof serverEnvironmentSchema>): Settings {
  const { TURN_URLS: turnUrls, TURN_SECRET: turnSecret } = environment;
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    host: environment.HOST,
    port: environment.PORT,
    publicUrl: environment.PUBLIC_URL,
    authSecret: environment.AUTH_SECRET,
    mailFrom: environment.MAIL_FROM,
    filesDirectory: resolve(environment.FILES_DIR),
    turn:
      turnUrls && turnSecret
        ? { urls: turnUrls.trim().split(/[\s,]+/), secret: turnSecret }
        : undefined,
    trustProxy: parseTrustProxy(environment.TRUST_PROXY),
    appStoreUrl: environment.APP_STORE_URL,
    playStoreUrl: environment.PLAY_STORE_URL,
  };
}
