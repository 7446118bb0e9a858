import { randomUUID } from 'node:crypto';

import { buildUser } from '@traklin/domain/account/new-user';
import type { Studio, User } from '@traklin/domain/account/records';

import type { PooledDatabase } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { studioVersions, writes } from '../sync/tables';
import { createPasswordLink } from './password-links';
import { studios, users } from './tables';

const FIRST_VERSION = 1;

type StudioFields = Pick<Studio, 'name' | 'defaultCurrency' | 'timeZone'> & Partial<Studio>;
type AdminFields = Pick<User, 'email' | 'displayName'> & Partial<User>;

function buildStudio(fields: StudioFields): Studio {
  const isInIsrael = fields.timeZone === 'Asia/Jerusalem';
  return {
    id: randomUUID(),
    weekStart: isInIsrael ? 'sun' : 'mon',
    country: isInIsrael ? 'IL' : null,
    logoFileId: null,
    address: '',
    phone: '',
    taxNumber: '',
    bankDetails: '',
    defaultTaxRateBps: null,
    paymentTermsDays: 30,
    nextInvoiceNumber: 1,
    ...fields,
  };
}

/** Creates a studio and its invited first admin. `token` sets the admin's password. */
export function createStudio(
  pool: PooledDatabase,
  studioFields: StudioFields,
  adminFields: AdminFields,
): Promise<{ studio: Studio; admin: User; token: string }> {
  const studio = buildStudio(studioFields);
  const admin = buildUser({
    id: randomUUID(),
    timeZone: studio.timeZone,
    ...adminFields,
    studioId: studio.id,
    role: 'admin',
  });

  return runTransaction(pool, async (db) => {
    await db.insert(studios).values(studio);
    await db.insert(studioVersions).values({ studioId: studio.id, version: FIRST_VERSION });
    await db.insert(writes).values({ studioId: studio.id, version: FIRST_VERSION, changedIds: {} });
    await db.insert(users).values(admin);
    return { studio, admin, token: await createPasswordLink(db, admin.id, 'invitation') };
  });
}
