import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const DEV_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Without these, Expo's CLI contacts its servers and advertises itself on the local network. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Metro's default on two cores is one worker. */
export const METRO_WORKER_ARGUMENTS = [
  '--max-workers',
  String(Math.min(availableParallelism(), 6)),
];

export function spawnExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string> = {},
) {
  // With `--localhost` Metro binds the first address of `localhost`, which must be 127.0.0.1.
  return spawn(process.execPath, ['--dns-result-order=ipv4first', EXPO_CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(projectDirectory: string, cliArguments: string[]): Promise<void> {
  const [exitCode] = await once(spawnExpo(projectDirectory, cliArguments), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${cliArguments[0]} exited with code ${exitCode}`);
}
