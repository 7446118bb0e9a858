import { execFileSync } from 'node:child_process';
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runQuery } from '../../../dev/database';

/** Holds one directory per released version. */
export const RELEASES_DIRECTORY = 'dev/releases';

/** Comments, blank lines, psql commands, and a setting that PostgreSQL 16 and older lack. */
const OMITTED_DUMP_LINE = /^(--|$|\\|SET transaction_timeout)/;

function dumpPortableSql(databaseUrl: string) {
  const options = ['--inserts', '--no-owner', '--no-privileges', `--dbname=${databaseUrl}`];
  const lines = execFileSync('pg_dump', options, { encoding: 'utf8' }).split('\n');
  return `${lines.filter((line) => !OMITTED_DUMP_LINE.test(line)).join('\n')}\n`;
}

export async function writeReleaseFixture(version: string, settings, { credentials, disk }) {
  const directory = join(RELEASES_DIRECTORY, version);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, 'database.sql'), dumpPortableSql(settings.databaseUrl));
  await cp(settings.filesDirectory, join(directory, 'files'), { recursive: true });

  const files = [...disk.files].map(([path, bytes]) => [
    path,
    Buffer.from(bytes).toString('base64'),
  ]);
  const phone = {
    credentials,
    tokens: Object.fromEntries(disk.tokens),
    values: Object.fromEntries(disk.values),
    files: Object.fromEntries(files),
  };
  await writeFile(join(directory, 'phone.json'), `${JSON.stringify(phone, null, 2)}\n`);
  return directory;
}

export async function restoreReleaseData(version: string, { databaseUrl, filesDirectory }) {
  const directory = join(RELEASES_DIRECTORY, version);
  await runQuery(databaseUrl, await readFile(join(directory, 'database.sql'), 'utf8'));
  await cp(join(directory, 'files'), filesDirectory, { recursive: true });
}

export async function readReleasePhone(version: string) {
  const phone = JSON.parse(await readFile(join(RELEASES_DIRECTORY, version, 'phone.json'), 'utf8'));
  const files = Object.entries(phone.files).map(([path, text]) => [
    path,
    Buffer.from(text, 'base64'),
  ]);
  const disk = {
    tokens: new Map(Object.entries(phone.tokens)),
    values: new Map(Object.entries(phone.values)),
    files: new Map(files),
  };
  return { credentials: phone.credentials, disk };
}
