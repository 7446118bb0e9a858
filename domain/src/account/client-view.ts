import { buildUser } from './new-user';
import type { Studio, User } from './records';

/** A client sees their own record whole, and of anyone else only the name and role. */
export function getClientUserView(user: User, clientId: string): User {
  if (user.id === clientId) return user;
  const { id, studioId, role, status, displayName } = user;
  return buildUser({ id, studioId, role, status, displayName, email: null, timeZone: 'UTC' });
}

/** Hides the invoicing defaults. Details that an invoice prints stay visible. */
export function getClientStudioView(studio: Studio): Studio {
  return { ...studio, defaultTaxRateBps: null, paymentTermsDays: 0, nextInvoiceNumber: 1 };
}
