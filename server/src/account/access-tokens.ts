import { subtle } from 'node:crypto';

import { DomainError } from '@traklin/domain/core/domain-error';
import { jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';
const LIFETIME = '15 minutes';

export interface AccessTokens {
  issueToken(sessionId: string): Promise<string>;
  /** Throws `unauthenticated` for a forged or expired token. */
  getSessionId(token: string): Promise<string>;
}

/** A token names only its session. Role and status are read from the database on every request. */
export async function createAccessTokens(authSecret: string): Promise<AccessTokens> {
  const key = await subtle.importKey(
    'raw',
    Buffer.from(authSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return {
    issueToken: (sessionId) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt()
        .setExpirationTime(LIFETIME)
        .sign(key),
    async getSessionId(token) {
      try {
        const { payload } = await jwtVerify<{ sid: string }>(token, key, {
          algorithms: [ALGORITHM],
          requiredClaims: ['sid', 'exp'],
        });
        return payload.sid;
      } catch {
        throw new DomainError('unauthenticated', 'The access token is missing, invalid or expired');
      }
    },
  };
}
