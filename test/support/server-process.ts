import { spawn } from 'node:child_process';

import { waitUntil } from './wait-until';

const START_TIMEOUT_MS = 60_000;

/** Returns the variables that point a production entry at a test server's database and mailbox. */
export function buildEnvironment({ settings, mailbox }) {
  return {
    DATABASE_URL: settings.databaseUrl,
    HOST: settings.host,
    PORT: '0',
    PUBLIC_URL: settings.publicUrl,
    AUTH_SECRET: settings.authSecret,
    SMTP_URL: mailbox.url,
    MAIL_FROM: settings.mailFrom,
    FILES_DIR: settings.filesDirectory,
  };
}

/** Runs a script as a process of its own. `output` collects its stdout and stderr. */
export function spawnScript(server, path: string, scriptArguments: string[] = []) {
  const env = { ...process.env, ...buildEnvironment(server) };
  const loaderOptions = path.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = Object.assign(
    spawn(process.execPath, [...loaderOptions, path, ...scriptArguments], { env }),
    { output: '' },
  );
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      child.output += chunk;
    });
  }
  return child;
}

/** Returns the address that a spawned server prints once it listens. */
export async function waitForServerUrl(child: ReturnType<typeof spawnScript>) {
  const [url] = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited: ${child.output}`);
    return /http:\/\/127\.0\.0\.1:\d+/.exec(child.output);
  }, START_TIMEOUT_MS);
  return url;
}
