import { sessionGrantSchema } from '@traklin/domain/account/session';
import { DomainError } from '@traklin/domain/core/domain-error';
import { endpoints } from '@traklin/domain/endpoints';
import { z } from 'zod';

import { createSerialQueue } from '@/lib/async/serial-queue';
import type { TokenStorage } from '@/lib/device/storage';
import { parseStoredValue, throwStorageFull } from '@/lib/stored-value';

import type { SendRequest } from './http';

const TOKENS_KEY = 'session-tokens';

const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
type Tokens = z.infer<typeof tokensSchema>;

const refreshedTokensSchema = sessionGrantSchema.pick({ accessToken: true, refreshToken: true });

interface TokenManagerOptions {
  tokenStorage: TokenStorage;
  sendRequest: SendRequest;
  /** Called when the server answers a refresh with 401. */
  onSessionRevoked(): void;
}

export type TokenManager = ReturnType<typeof createTokenManager>;

export function createTokenManager(options: TokenManagerOptions) {
  const { tokenStorage, sendRequest, onSessionRevoked } = options;
  const enqueueStorageTask = createSerialQueue();
  let tokens: Tokens | null = null;
  let activeRefresh: Promise<void> | null = null;

  function storeTokens(nextTokens: Tokens): Promise<void> {
    const value = JSON.stringify(nextTokens);
    return enqueueStorageTask(() => tokenStorage.setItem(TOKENS_KEY, value)).catch(
      throwStorageFull,
    );
  }

  async function rotateTokens(expiredTokens: Tokens): Promise<void> {
    const { userId, refreshToken } = expiredTokens;
    try {
      const body = await sendRequest(endpoints.refreshSession, { refreshToken });
      const grant = refreshedTokensSchema.safeParse(body);
      if (!grant.success) throw new DomainError('no_connection', 'The refresh reply has no tokens');

      // Using a refresh token invalidates its predecessor, so it must be stored before it is used.
      const nextTokens = { userId, ...grant.data };
      if (tokens === expiredTokens) await storeTokens(nextTokens);
      if (tokens === expiredTokens) tokens = nextTokens;
    } catch (error) {
      const isRevoked = error instanceof DomainError && error.status === 401;
      if (isRevoked && tokens === expiredTokens) onSessionRevoked();
      throw error;
    }
  }

  /** Throws `unauthenticated` when signed out, or when a user other than `userId` is signed in. */
  function requireTokens(userId = tokens?.userId): Tokens {
    if (tokens && tokens.userId === userId) return tokens;
    throw new DomainError('unauthenticated', 'The session of this request has ended');
  }

  return {
    requireTokens,
    getTokens: () => tokens,

    async loadTokens(): Promise<Tokens | null> {
      tokens = parseStoredValue(tokensSchema, await tokenStorage.getItem(TOKENS_KEY));
      return tokens;
    },

    async saveTokens(nextTokens: Tokens): Promise<void> {
      await storeTokens(nextTokens);
      tokens = nextTokens;
    },

    clearTokens(): Promise<void> {
      tokens = null;
      return enqueueStorageTask(() => tokenStorage.removeItem(TOKENS_KEY));
    },

    /** Returns the successor of `expiredTokens`. Concurrent callers share one request. */
    async refreshTokens(expiredTokens: Tokens): Promise<Tokens> {
      if (tokens === expiredTokens) {
        activeRefresh ??= rotateTokens(expiredTokens).finally(() => {
          activeRefresh = null;
        });
        await activeRefresh;
      }
      return requireTokens(expiredTokens.userId);
    },
  };
}
