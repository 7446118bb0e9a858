import type { RateLimit } from '../rate-limits/rate-limit';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;

// No limit on logins is keyed by the address alone: an attacker could use it to lock its owner out.

/** Per network and address. */
export const LOGIN_FAILURES: RateLimit = {
  name: 'login_failures',
  maxCount: 10,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

/** Per network. */
export const NETWORK_LOGIN_FAILURES: RateLimit = {
  name: 'network_login_failures',
  maxCount: 200,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

/** Per session. */
export const PASSWORD_CONFIRMATIONS: RateLimit = {
  name: 'password_confirmations',
  maxCount: 10,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

/** Per network and address. */
export const LINK_REQUESTS: RateLimit = {
  name: 'link_requests',
  maxCount: 5,
  windowSeconds: HOUR_SECONDS,
};

/** Per network. */
export const NETWORK_LINK_REQUESTS: RateLimit = {
  name: 'network_link_requests',
  maxCount: 100,
  windowSeconds: HOUR_SECONDS,
};

/** Per inviter. */
export const INVITATIONS: RateLimit = {
  name: 'invitations',
  maxCount: 300,
  windowSeconds: HOUR_SECONDS,
};

/** Per inviter and invited person. */
export const INVITATION_RESENDS: RateLimit = {
  name: 'invitation_resends',
  maxCount: 10,
  windowSeconds: HOUR_SECONDS,
};
