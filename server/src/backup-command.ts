import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { writeBackup } from './backup/write-backup';
import { describeError } from './logger';
import { commandEnvironmentSchema, loadEnvironment, parseEnvironment } from './settings';

const environmentSchema = commandEnvironmentSchema
  .pick({ DATABASE_URL: true })
  .extend({ FILES_DIR: z.string() });

async function runCommand(): Promise<void> {
  const [outputDirectory] = parseArgs({ allowPositionals: true }).positionals;
  if (!outputDirectory) throw new Error('Usage: npm run backup -- OUTPUT_DIRECTORY');
  const environment = parseEnvironment(environmentSchema, loadEnvironment());

  const { fileCount, missingPaths } = await writeBackup(
    { databaseUrl: environment.DATABASE_URL, filesDirectory: environment.FILES_DIR },
    resolve(outputDirectory),
  );
  console.log(`Wrote ${outputDirectory}. Uploaded files copied: ${fileCount}`);
  if (missingPaths.length > 0) {
    console.error(`Records name these paths, which FILES_DIR lacks:\n${missingPaths.join('\n')}`);
    process.exitCode = 1;
  }
}

try {
  await runCommand();
} catch (error) {
  console.error(`No backup was written. ${describeError(error)}`);
  process.exitCode = 1;
}
