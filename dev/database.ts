import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const DEFAULT_URL = `postgres://${userInfo().username}@localhost/postgres`;
const MISSING_DATABASE_CODE = '3D000';

/** Returns the URL of database `name` on the PostgreSQL server of DATABASE_URL or on localhost. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_URL);
  url.pathname = name;
  return url.href;
}

export async function runQuery(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect().catch(({ message, code }) => {
    const hint = `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL.`;
    throw Object.assign(new Error(hint), { code });
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Runs a statement outside every application database, such as CREATE DATABASE. */
export function runMaintenanceQuery(text: string, values?: unknown[]) {
  return runQuery(getDatabaseUrl('postgres'), text, values);
}

function createDatabase(name: string) {
  const identifier = pg.escapeIdentifier(name);
  return runMaintenanceQuery(`create database ${identifier} template template0 encoding 'UTF8'`);
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runQuery(url, 'select').catch((error) => {
    if (error.code !== MISSING_DATABASE_CODE) throw error;
    return createDatabase(decodeURIComponent(new URL(url).pathname.slice(1)));
  });
}

/** Creates an empty database with a random name. */
export async function createTestDatabase() {
  const name = `traklin_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
