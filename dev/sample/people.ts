export const SAMPLE_PASSWORD = 'traklin-sample';

/** Invented people. All but `emptyStudioAdmin` belong to the sample studio. */
export const SAMPLE_PEOPLE = {
  admin: { role: 'admin', email: 'admin@traklin.test', displayName: 'Maya Arbel' },
  member: { role: 'member', email: 'member@traklin.test', displayName: 'Daniel Peretz' },
  secondMember: { role: 'member', email: 'member2@traklin.test', displayName: 'Noa Shalev' },
  client: { role: 'client', email: 'client@traklin.test', displayName: 'Rachel Adler' },
  hebrewClient: { role: 'client', email: 'client2@traklin.test', displayName: 'יעל לוי' },
  emptyStudioAdmin: { role: 'admin', email: 'empty@traklin.test', displayName: 'Sam Rivera' },
} as const;

export type SampleRole = keyof typeof SAMPLE_PEOPLE;

export function getSampleCredentials(role: SampleRole) {
  return { email: SAMPLE_PEOPLE[role].email, password: SAMPLE_PASSWORD };
}
