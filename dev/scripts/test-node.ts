import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const DIRECTORIES = [
  'bench',
  'components',
  'constants',
  'dev',
  'domain/src',
  'hooks',
  'lib',
  'locales',
  'server/src',
  'store',
  'test',
];
const JEST_DIRECTORY = path.join('test', 'native');

// The test runner of Node 20 does not expand globs.
const testFiles = DIRECTORIES.flatMap((directory) =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((file) =>
    path.join(directory, file),
  ),
).filter((file) => file.endsWith('.test.ts') && !file.startsWith(JEST_DIRECTORY));

const { status } = spawnSync(
  process.execPath,
  [
    '--import=tsx',
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${Math.min(availableParallelism(), 4)}`,
    ...testFiles,
  ],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
