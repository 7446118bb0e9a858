import { randomUUID } from 'node:crypto';

import { buildUser } from '@traklin/domain/account/new-user';
import type { Studio, User } from '@traklin/domain/account/records';
import type { SessionGrant } from '@traklin/domain/account/session';
import type { Role } from '@traklin/domain/core/roles';
import type { RecordsByKind } from '@traklin/domain/records';
import { createStudio } from '@traklin/server/account/create-studio';
import { hashPassword, saveAccount } from '@traklin/server/account/passwords';
import { startSession } from '@traklin/server/account/sessions';
import { saveChanges } from '@traklin/server/records/save-changes';
import type { RunningServer } from '@traklin/server/start-server';
import { runSystemWrite } from '@traklin/server/writes/run-write';

import { createTestClient } from './api-client';
import { createTestReplica } from './replica';
import { connectTestSocket } from './socket';

// Generated users share one password, because hashing it is slow by design.
const password = randomUUID();
let passwordHash: Promise<string> | undefined;

export const generateEmail = (prefix = 'person') =>
  `${prefix}-${randomUUID().slice(0, 8)}@example.com`;

function generateUserFields(role: Role) {
  return {
    id: randomUUID(),
    email: generateEmail(role),
    displayName: `Test ${role}`,
    status: 'active' as const,
  };
}

/** Wraps a session in the helpers that tests act through. */
export function createTestUser(serverUrl: string, grant: SessionGrant) {
  const client = createTestClient(serverUrl, grant.accessToken);
  return {
    ...grant,
    ...client,
    id: grant.user.id,
    email: grant.user.email,
    password,
    /** Returns all that the user may see, from a first sync. */
    pullAll: () => createTestReplica(client).pull(),
    connectSocket: (url = serverUrl) => connectTestSocket(url, grant.accessToken),
  };
}

/** Creates a studio with a signed-in admin, member and client, and no other records. */
export async function createTestStudio(
  { url, services }: RunningServer,
  fields: Partial<Studio> = {},
) {
  const { studio, admin } = await createStudio(
    services.db,
    { name: 'Test Studio', defaultCurrency: 'USD', timeZone: 'UTC', ...fields },
    generateUserFields('admin'),
  );

  /** Stores records as they are: no rule, hook, mail or socket event. */
  function insertRecords(created: RecordsByKind) {
    return runSystemWrite(services, studio.id, ({ db }) => saveChanges(db, studio.id, { created }));
  }

  async function signIn(userId: string) {
    passwordHash ??= hashPassword(password);
    await saveAccount(services.db, { userId, passwordHash: await passwordHash });
    return createTestUser(url, await startSession(services, services.db, userId));
  }

  async function addUser(role: Role, userFields: Partial<User> = {}) {
    const user = buildUser({
      ...generateUserFields(role),
      role,
      studioId: studio.id,
      timeZone: studio.timeZone,
      ...userFields,
    });
    await insertRecords({ users: [user] });
    return signIn(user.id);
  }

  return {
    id: studio.id,
    studio,
    admin: await signIn(admin.id),
    member: await addUser('member'),
    client: await addUser('client'),
    addUser,
    insertRecords,
  };
}
