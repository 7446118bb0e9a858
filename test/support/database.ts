import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const MAINTENANCE_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@localhost/postgres`;

/** Runs a statement outside every test database, such as CREATE DATABASE. */
export async function runMaintenanceQuery(text: string, values?: unknown[]) {
  const client = new pg.Client(MAINTENANCE_URL);
  await client.connect().catch((error) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name. */
export async function createTestDatabase() {
  const name = `traklin_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(MAINTENANCE_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
