import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createDatabaseIfMissing, getDatabaseUrl } from '../database';
import { DEV_DIRECTORY, METRO_WORKER_ARGUMENTS, ROOT_DIRECTORY, spawnExpo } from '../expo-cli';
import { SAMPLE_PASSWORD, SAMPLE_PEOPLE } from '../sample/people';
import { seedSampleData } from '../sample/seed-sample-data';
import { startDevServer } from '../server/dev-server';
import { SAMPLE_SHOP_PATH } from '../server/sample-shop-path';

const LOOPBACK = '127.0.0.1';
const POLL_INTERVAL_MS = 200;

const isForPhone = process.argv.includes('--phone');
const host = process.env.HOST || LOOPBACK;
const serverPort = process.env.PORT || '4600';
const appPort = process.env.APP_PORT || (isForPhone ? '8081' : '4601');
const appUrl = `http://${LOOPBACK}:${appPort}`;

async function assertPortIsFree(port: string, address: string, settingName: string): Promise<void> {
  const probe = createServer().listen(Number(port), address);
  await once(probe, 'listening').catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set ${settingName}.`,
    );
  });
  await once(probe.close(), 'close');
}

function startMetro(apiUrl: string) {
  const environment = { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || apiUrl };
  const startArguments = [
    'start',
    '--port',
    appPort,
    host === LOOPBACK ? '--localhost' : '--lan',
    ...METRO_WORKER_ARGUMENTS,
  ];
  const projectDirectory = isForPhone ? path.join(DEV_DIRECTORY, 'phone') : DEV_DIRECTORY;
  return spawnExpo(projectDirectory, startArguments, environment);
}

/** Resolves with false while Metro is starting. For the browser it also waits for the first build. */
async function isAppReady(): Promise<boolean> {
  try {
    const response = await fetch(isForPhone ? `${appUrl}/status` : appUrl);
    const bundlePath = (await response.text()).match(/<script src="([^"]+)"/)?.[1];
    if (bundlePath) await (await fetch(appUrl + bundlePath)).arrayBuffer();
    return true;
  } catch {
    return false;
  }
}

function printSummary(apiUrl: string): void {
  const { admin, member, client, hebrewClient, emptyStudioAdmin } = SAMPLE_PEOPLE;
  const heading = isForPhone
    ? `Metro serves the development build on port ${appPort}.`
    : `Traklin is running at ${appUrl}\nAdd ?device=NAME in another tab to be a second person.`;
  console.log(`
${heading}

Test logins, all with the password ${SAMPLE_PASSWORD}
  Admin               ${admin.email}
  Member              ${member.email}
  Client              ${client.email}
  Client in Hebrew    ${hebrewClient.email}
  Empty studio admin  ${emptyStudioAdmin.email}

A sample product page to import is at ${apiUrl}${SAMPLE_SHOP_PATH}
Mail appears at ${apiUrl}/dev/mailbox. Ctrl-C stops everything.
`);
}

async function runDevelopment(): Promise<void> {
  await assertPortIsFree(serverPort, host, 'PORT');
  await assertPortIsFree(appPort, LOOPBACK, 'APP_PORT');
  const databaseUrl = process.env.DATABASE_URL || getDatabaseUrl('traklin_dev');
  await createDatabaseIfMissing(databaseUrl);

  const server = await startDevServer(
    {
      FILES_DIR: path.join(ROOT_DIRECTORY, '.data', 'files'),
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: serverPort,
    },
    isForPhone ? undefined : appUrl,
  );
  await seedSampleData(server);

  const metro = startMetro(server.url);
  const metroExit = once(metro, 'exit');
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'])
    process.on(event, () => metro.kill());

  while (metro.exitCode === null && metro.signalCode === null) {
    if (await isAppReady()) {
      printSummary(server.url);
      break;
    }
    await sleep(POLL_INTERVAL_MS);
  }

  const [exitCode] = await metroExit;
  await server.stop();
  process.exitCode = exitCode ?? 0;
}

try {
  await runDevelopment();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
