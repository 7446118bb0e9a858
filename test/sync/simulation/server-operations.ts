import { ALL_ROLES } from '@traklin/domain/core/roles';

import { backUpDatabase, restoreDatabase } from './backup';
import { pickTeam } from './project-writes';

export async function changeTeam({ server, operator, ledger }, _phone, random) {
  const project = random.pickElement(await server.query('select id from projects order by id'));
  if (!project) return;
  const users = await server.query(
    `select id, role from users where status = 'active' order by email`,
  );
  await operator.call('updateProjectTeam', { id: project.id, ...pickTeam(random, users) });
  ledger.countEvent('access.team');
}

export async function changeRole({ operator, ledger }, phone, random) {
  await operator.call('updateUser', { id: phone.user.id, role: random.pickElement(ALL_ROLES) });
  ledger.countEvent('access.role');
}

/** Deactivation ends the user's sessions, so their phones are signed out with unsent work. */
export async function deactivateAndReactivate({ operator, ledger }, phone) {
  await operator.call('deactivateUser', { id: phone.user.id });
  await operator.call('reactivateUser', { id: phone.user.id });
  ledger.countEvent('access.deactivation');
}

const ASSISTANT_QUESTIONS = ['What is overdue?', 'How much is owed?', 'מה מתוכנן השבוע?'];

/** The question goes straight to the server, and the phone receives its turn by sync. */
export async function askAssistant(_world, phone, random) {
  const question = random.pickElement(ASSISTANT_QUESTIONS);
  await phone.runAction((client) => client.submitWrite('askAssistant', { question }));
}

/** Runs `task` while no phone can reach the server, as during real maintenance. */
async function runDuringDowntime({ server, phones }, task) {
  const onlinePhones = phones.filter((phone) => !phone.network.isOffline);
  for (const phone of onlinePhones) phone.network.isOffline = true;
  for (const phone of phones) await phone.network.waitForRequests();
  await server.waitForJobs();
  await task();
  for (const phone of onlinePhones) phone.network.isOffline = false;
}

export function takeBackup(world) {
  return runDuringDowntime(world, async () => {
    await backUpDatabase(world.server);
    world.ledger.recordBackup();
  });
}

/** Most restores keep the sessions, which leaves the cursor's nonce as the only sign of them. */
export function restoreBackup(world, random) {
  return runDuringDowntime(world, async () => {
    await restoreDatabase(world.server);
    if (random.pickBoolean(0.25)) await world.server.query('delete from sessions');
    world.operator = await world.startUserSession(world.operator);
    world.ledger.recordRestore();
    world.ledger.countEvent('restore');
  });
}
