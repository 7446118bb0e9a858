import { randomUUID } from 'node:crypto';

import { createAppClient } from '@/store/app-client';
import { completeEditedInput } from '@/store/outbox/edited-input';
import { selectRejectedEntries } from '@/store/outbox/selectors';
import { selectRecordReader, selectRecords } from '@/store/records/selectors';

import { createMemoryDevice, createMemoryDisk } from '../support/memory-device';
import { waitUntil } from '../support/wait-until';

export const failRequest = () => Promise.reject(new TypeError('Simulated network failure'));

export function buildErrorResponse(status, code) {
  return Response.json({ error: { code, message: '' } }, { status });
}

/** Creates a studio with one project, whose team is the admin and the member. */
async function createProjectStudio(server) {
  const studio = await server.createStudio();
  const projectId = randomUUID();
  const project = { id: projectId, name: 'Loft', clientName: '', memberIds: [studio.member.id] };
  await studio.admin.call('createProject', project);
  const buildTaskInput = (title) => ({ id: randomUUID(), projectId, title });
  const listServerTitles = async () =>
    (await studio.admin.pullAll()).tasks.map(({ title }) => title).sort();
  return { ...studio, projectId, buildTaskInput, listServerTitles };
}

/**
 * Launches the real store on a device in memory. A test can replace `app.faults.handleRequest` and
 * `app.faults.beforeWrite` at any time. The socket stays closed unless `hasSocket` is set.
 */
export async function launchApp(testContext, server, options = {}) {
  const { disk = createMemoryDisk(), user, hasSocket = false, handleRequest = fetch } = options;
  const faults = { handleRequest, beforeWrite: (_key, _value) => {} };
  const requestedPaths = [];

  function fetchResponse(url, request) {
    requestedPaths.push(new URL(url).pathname);
    return faults.handleRequest(url, request);
  }

  const beforeWrite = (key, value) => faults.beforeWrite(key, value);
  const device = createMemoryDevice(server.url, { disk, beforeWrite, fetchResponse });
  const client = createAppClient(device, fetchResponse);
  if (!hasSocket) client.socket.connect = () => client.socket;
  testContext.after(client.stop);

  const { getState } = client.store;
  const app = {
    ...client,
    device,
    disk,
    faults,
    requestedPaths,
    getState,
    listRecords: (kind) => selectRecords(getState(), kind),
    listTitles: () =>
      app
        .listRecords('tasks')
        .map(({ title }) => title)
        .sort(),
    waitForRejection: () => waitUntil(() => selectRejectedEntries(getState())[0]),
    waitForEmptyOutbox: () => waitUntil(() => getState().outbox.entries.length === 0),
    /** Does what the Sync screen's edit form does, and waits until the server has the write. */
    async resendRejectedEntry(changes = {}) {
      const entry = await app.waitForRejection();
      await client.syncNow();
      const input = { ...entry.input, ...changes };
      const records = selectRecordReader(getState());
      await client.editEntry(entry.key, completeEditedInput(entry, input, records, 'UTC'));
      await app.waitForEmptyOutbox();
    },
    async signInAndSync({ email, password }) {
      await client.signIn({ email, password });
      await client.syncNow();
    },
    relaunch(nextOptions = {}) {
      client.stop();
      return launchApp(testContext, server, { disk, ...nextOptions });
    },
  };

  await client.start();
  if (user) await app.signInAndSync(user);
  if (user && hasSocket) await waitUntil(() => getState().sync.isSocketConnected);
  return app;
}

/** Creates a studio with one project, and launches an app signed in as its member. */
export async function launchMemberApp(testContext, server, options = {}) {
  const studio = await createProjectStudio(server);
  const app = await launchApp(testContext, server, { user: studio.member, ...options });
  return { ...studio, app };
}
