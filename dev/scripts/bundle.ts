import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { METRO_WORKER_ARGUMENTS, ROOT_DIRECTORY, runExpo } from '../expo-cli';
import { findDevelopmentSources } from './find-development-sources';

const PLATFORMS = ['ios', 'android'];

async function readExportedJson(relativePath: string) {
  return JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'dist', relativePath), 'utf8'));
}

const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
if (!hasHermesCompiler) console.warn('Linux on Arm has no Hermes compiler: exporting JavaScript.');

await runExpo(ROOT_DIRECTORY, [
  'export',
  '--source-maps',
  ...METRO_WORKER_ARGUMENTS,
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);

const { fileMetadata } = await readExportedJson('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = await readExportedJson(`${fileMetadata[platform].bundle}.map`);
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    console.error(`The ${platform} bundle contains:\n${developmentSources.join('\n')}`);
    process.exitCode = 1;
  } else {
    console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
  }
}
