import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { createDatabase } from '../database/connection';
import { files } from '../files/tables';
import type { Settings } from '../settings';
import { acquireBackupLock } from './backup-lock';

type BackupSource = Pick<Settings, 'databaseUrl' | 'filesDirectory'>;

interface BackupResult {
  fileCount: number;
  /** The storage paths that a record names and `filesDirectory` lacks. */
  missingPaths: string[];
}

/** A backup holds password hashes and every studio's records. */
const OWNER_ONLY_MODE = 0o700;

async function dumpDatabase(databaseUrl: string, snapshotId: string, path: string): Promise<void> {
  // Other users of the machine can read a command's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const password = decodeURIComponent(url.password) || process.env.PGPASSWORD;
  url.password = '';
  await promisify(execFile)(
    'pg_dump',
    ['--format=custom', `--snapshot=${snapshotId}`, `--file=${path}`, `--dbname=${url.href}`],
    { env: { ...process.env, PGPASSWORD: password } },
  );
}

async function copySnapshot(source: BackupSource, directory: string): Promise<BackupResult> {
  const connection = new pg.Client(source.databaseUrl);
  // A lost connection is reported by the next query.
  connection.on('error', () => {});
  await connection.connect();
  try {
    const db = createDatabase(connection);
    await acquireBackupLock(db);
    await connection.query('set idle_in_transaction_session_timeout = 0');
    await connection.query('begin isolation level repeatable read, read only');
    const { rows } = await connection.query('select pg_export_snapshot() as id');
    await dumpDatabase(source.databaseUrl, rows[0].id, join(directory, 'database.dump'));

    const result: BackupResult = { fileCount: 0, missingPaths: [] };
    await mkdir(join(directory, 'files'));
    for (const { storagePath } of await db.select({ storagePath: files.storagePath }).from(files)) {
      const sourcePath = join(source.filesDirectory, storagePath);
      if (existsSync(sourcePath)) {
        await cp(sourcePath, join(directory, 'files', storagePath), { recursive: true });
        result.fileCount++;
      } else {
        result.missingPaths.push(storagePath);
      }
    }
    await connection.query('commit');
    return result;
  } finally {
    await connection.end();
  }
}

/**
 * Writes `database.dump` and `files/` from one snapshot, while the server runs.
 * `outputDirectory` appears only when both have been written.
 */
export async function writeBackup(
  source: BackupSource,
  outputDirectory: string,
): Promise<BackupResult> {
  if (existsSync(outputDirectory)) throw new Error(`${outputDirectory} already exists`);
  const partialDirectory = `${outputDirectory}.partial`;
  await mkdir(partialDirectory, { mode: OWNER_ONLY_MODE });
  try {
    const result = await copySnapshot(source, partialDirectory);
    await rename(partialDirectory, outputDirectory);
    return result;
  } finally {
    await rm(partialDirectory, { recursive: true, force: true });
  }
}
