import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import net, { type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { waitUntil } from '../wait-until';

const HOST = '127.0.0.1';

async function findFreePort() {
  const server = net.createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isListening(port: number) {
  const socket = net.connect(port, HOST);
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

/** Starts coturn on loopback. `settings` is the value for the server's `turn` setting. */
export async function startTurnServer() {
  const port = await findFreePort();
  const secret = randomUUID();
  const directory = await mkdtemp(join(tmpdir(), 'traklin-turn-'));
  const turnArguments = [
    '-n',
    `--listening-ip=${HOST}`,
    `--relay-ip=${HOST}`,
    `--listening-port=${port}`,
    '--use-auth-secret',
    `--static-auth-secret=${secret}`,
    '--realm=test',
    '--allow-loopback-peers',
    '--no-cli',
    '--no-tls',
    '--no-dtls',
    '--no-stun',
    '--no-multicast-peers',
    '--log-file=stdout',
    `--pidfile=${join(directory, 'pid')}`,
    `--db=${join(directory, 'database')}`,
  ];
  let child;

  async function startProcess() {
    if (child) return;
    child = spawn('turnserver', turnArguments, { stdio: 'ignore' });
    await once(child, 'spawn').catch((cause) => {
      throw new Error('turnserver did not start: install coturn and add it to PATH.', { cause });
    });
    await waitUntil(() => isListening(port));
  }

  async function killProcess() {
    if (child?.kill('SIGKILL')) await once(child, 'exit');
    child = undefined;
  }

  await startProcess();
  return {
    // A UDP relay makes Chromium send packets from the machine's other interfaces.
    settings: { urls: [`turn:${HOST}:${port}?transport=tcp`], secret },
    startProcess,
    killProcess,
    async stop() {
      await killProcess();
      await rm(directory, { recursive: true });
    },
  };
}
