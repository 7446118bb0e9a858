import { DomainError } from '@traklin/domain/core/domain-error';

import { createAppClient } from '@/store/app-client';
import { selectIsSignedIn } from '@/store/session/selectors';

import { createMemoryDevice, createMemoryDisk } from '../../support/memory-device';
import { createNetwork } from './network';

/** One process of the app. Once killed, its storage writes never finish and its requests fail. */
function createProcess({ apiUrl, disk, network, random, crashErrors, onKill }) {
  let resolveKilled;
  const appProcess = {
    isKilled: false,
    remainingWriteCount: Infinity,
    killed: new Promise((resolve) => (resolveKilled = resolve)),
    kill() {
      appProcess.isKilled = true;
      client.stop();
      resolveKilled();
    },
  };

  async function beforeWrite() {
    if (!appProcess.isKilled && appProcess.remainingWriteCount-- === 0) {
      onKill();
      appProcess.kill();
    }
    if (appProcess.isKilled) await new Promise(() => {});
  }

  async function fetchResponse(url, request) {
    if (appProcess.isKilled) throw new TypeError('The process was killed');
    return network.fetchResponse(url, request);
  }

  const device = createMemoryDevice(apiUrl, { disk, beforeWrite, fetchResponse });
  device.system.getRandomBytes = random.pickBytes;
  device.crashReporter.captureError = (error) => crashErrors.push(error);
  const client = createAppClient(device, fetchResponse);
  // A socket would bypass the simulated network. Every socket event therefore counts as missed.
  client.socket.connect = () => client.socket;
  // A session can still be opening at the moment of the kill.
  client.store.subscribe(() => appProcess.isKilled && client.stop());
  return Object.assign(appProcess, { client });
}

export function createPhone({ name, apiUrl, user, random, ledger }) {
  const network = createNetwork(random.createChild(), ledger);
  const processOptions = {
    apiUrl,
    network,
    disk: createMemoryDisk(),
    random: random.createChild(),
    crashErrors: [],
    onKill: () => ledger.countEvent('killDuringStorageWrite'),
  };
  let appProcess;

  /** Resolves with whether `action` succeeded, which it does not when refused or killed. */
  function runAction(action) {
    const result = action(appProcess.client).then(
      () => true,
      (error) => (error instanceof DomainError ? false : Promise.reject(error)),
    );
    return Promise.race([result, appProcess.killed.then(() => false)]);
  }

  async function launchApp() {
    appProcess?.kill();
    await network.waitForRequests();
    appProcess = createProcess(processOptions);
    await appProcess.client.start();
  }

  const getState = () => appProcess.client.store.getState();

  return {
    name,
    user,
    network,
    crashErrors: processOptions.crashErrors,
    getState,
    getClient: () => appProcess.client,
    runAction,
    launchApp,
    stopApp: () => appProcess?.kill(),

    /** Kills the app once it has made `writeCount` more storage writes. */
    scheduleKill(writeCount) {
      appProcess.remainingWriteCount = writeCount;
    },

    /** Launches and signs in as needed. Resolves with whether the app is usable. */
    async openApp() {
      if (!appProcess || appProcess.isKilled) await launchApp();
      if (selectIsSignedIn(getState())) return true;
      const { email, password } = user;
      const isSignedIn = await runAction((client) => client.signIn({ email, password }));
      if (isSignedIn) ledger.countEvent('signIn');
      return isSignedIn;
    },
  };
}
