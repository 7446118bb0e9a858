import { randomInt, randomUUID } from 'node:crypto';

import { getMailLink } from '../../support/mailbox';
import { server } from '../../support/shared-server';
import { createTestUser, generateEmail } from '../../support/studio';

export const generatePassword = () => randomUUID();

/** Request options that make a request come from a network of its own, by way of the proxy header. */
export function generateNetworkOptions(
  address = `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`,
) {
  return { headers: { 'X-Forwarded-For': address } };
}

export async function logIn({ email, password }, fields = {}) {
  return createTestUser(
    server.url,
    await server.signedOut.call('login', { email, password, ...fields }),
  );
}

export async function takeMailToken(email: string) {
  return getMailLink(await server.mailbox.takeMail(email)).searchParams.get('token');
}

export async function requestResetToken({ email }) {
  await server.signedOut.call('requestPasswordReset', { email });
  return takeMailToken(email);
}

export function buildInvitation(fields = {}) {
  return {
    id: randomUUID(),
    email: generateEmail(),
    displayName: 'Invitee',
    role: 'client',
    ...fields,
  };
}

/** Moves the expiry of the user's links back, as if `interval` had passed. */
export function backdateLinks({ id }, interval: string) {
  return server.query(
    'update password_links set expires_at = expires_at - $2::interval where user_id = $1',
    [id, interval],
  );
}
