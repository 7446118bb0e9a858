import type { CallerContext } from '../feature';
import type { Services } from '../services';
import { loadSession } from './load-session';

/** Returns an empty string when the Authorization header holds no bearer token. */
export function parseBearerToken(header = ''): string {
  return /^Bearer +(\S+)$/i.exec(header)?.[1] ?? '';
}

export async function loadCallerContext(
  services: Services,
  sessionId: string,
): Promise<CallerContext> {
  return { services, db: services.db, sessionId, ...(await loadSession(services.db, sessionId)) };
}

export async function authenticateCaller(
  services: Services,
  accessToken: string,
): Promise<CallerContext> {
  return loadCallerContext(services, await services.accessTokens.getSessionId(accessToken));
}
