import { subtle } from 'node:crypto';

import { DomainError } from '@traklin/domain/core/domain-error';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const ALGORITHM = 'HS256';
const LIFETIME = '15 minutes';
const VERIFIED_TOKEN_CACHE_SIZE = 10_000;

interface Claims {
  sid: string;
  exp: number;
}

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
  const claimsByVerifiedToken = new LRUCache<string, Claims>({ max: VERIFIED_TOKEN_CACHE_SIZE });

  return {
    issueToken: (sessionId) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt()
        .setExpirationTime(LIFETIME)
        .sign(key),
    async getSessionId(token) {
      const claims = claimsByVerifiedToken.get(token);
      if (claims && claims.exp * 1_000 > Date.now()) return claims.sid;
      try {
        const { payload } = await jwtVerify<Claims>(token, key, {
          algorithms: [ALGORITHM],
          requiredClaims: ['sid', 'exp'],
        });
        claimsByVerifiedToken.set(token, payload);
        return payload.sid;
      } catch {
        throw new DomainError('unauthenticated', 'The access token is missing, invalid or expired');
      }
    },
  };
}
