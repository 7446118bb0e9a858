import { createStudio } from '@traklin/server/account/create-studio';
import { createPasswordLink } from '@traklin/server/account/password-links';
import type { RunningServer } from '@traklin/server/start-server';

import { callEndpoint, signInToApi, type ApiUser } from './api-user';
import { getSampleCredentials, SAMPLE_PASSWORD, SAMPLE_PEOPLE, type SampleRole } from './people';
import { SAMPLE_TIME_ZONE, type SampleContext } from './sample-context';
import { getSampleId } from './sample-id';

export const SAMPLE_STUDIO_ID = getSampleId('studio');
const EMPTY_STUDIO_ID = getSampleId('empty-studio');

const SAMPLE_STUDIO = {
  id: SAMPLE_STUDIO_ID,
  name: 'Studio Arbel (sample)',
  defaultCurrency: 'ILS',
  timeZone: SAMPLE_TIME_ZONE,
  address: '12 Sample Street\nTel Aviv-Yafo',
  phone: '+972 3-555-0100',
  taxNumber: '510000000',
  bankDetails: 'Sample Bank, branch 000\nAccount 000-123456\nIBAN IL00 0000 0000 0000 0123 456',
  defaultTaxRateBps: 1800,
  nextInvoiceNumber: 41,
};

function getUserFields(role: SampleRole) {
  return { id: getSampleId('user', role), ...SAMPLE_PEOPLE[role] };
}

async function acceptInvitation(url: string, role: SampleRole, token: string): Promise<ApiUser> {
  await callEndpoint(url, 'setPassword', { token, password: SAMPLE_PASSWORD });
  return signInToApi(url, getSampleCredentials(role));
}

export async function createSampleStudio({
  url,
  services,
}: RunningServer): Promise<SampleContext['users']> {
  const { token } = await createStudio(services.db, SAMPLE_STUDIO, getUserFields('admin'));
  const admin = await acceptInvitation(url, 'admin', token);

  async function inviteUser(role: SampleRole, phone: string): Promise<ApiUser> {
    const fields = getUserFields(role);
    await admin.callEndpoint('inviteUser', { ...fields, phone });
    return acceptInvitation(
      url,
      role,
      await createPasswordLink(services.db, fields.id, 'invitation'),
    );
  }

  const users = {
    admin,
    member: await inviteUser('member', '+972 50-000-0002'),
    secondMember: await inviteUser('secondMember', '+972 50-000-0003'),
    client: await inviteUser('client', '+1 212-555-0142'),
    hebrewClient: await inviteUser('hebrewClient', '+972 50-000-0004'),
  };
  await admin.callEndpoint('updateMe', { phone: '+972 50-000-0001' });
  await users.client.callEndpoint('updateMe', { timeZone: 'America/New_York' });
  await users.hebrewClient.callEndpoint('updateMe', { locale: 'he' });
  return users;
}

export async function createEmptyStudio({ url, services }: RunningServer): Promise<void> {
  const { token } = await createStudio(
    services.db,
    {
      id: EMPTY_STUDIO_ID,
      name: 'Empty Studio (sample)',
      defaultCurrency: 'USD',
      timeZone: 'America/New_York',
    },
    getUserFields('emptyStudioAdmin'),
  );
  await acceptInvitation(url, 'emptyStudioAdmin', token);
}
