import { DomainError } from '@traklin/domain/core/domain-error';

import type { ApiClient } from '@/lib/api/api-client';
import type { AppSocket, EmitEvent } from '@/lib/api/socket';
import type { TokenManager } from '@/lib/api/token-manager';
import type { Device } from '@/lib/device/device';
import type { LocalFiles } from '@/lib/device/local-files';
import type { System } from '@/lib/device/system';

import type { PersistedStore } from './persisted-store';
import type { Account } from './session/slice';

/** The part of Device that the store uses. None of it needs React Native. */
export interface StoreDevice extends Pick<
  Device,
  'apiUrl' | 'tokenStorage' | 'keyValueStorage' | 'crashReporter'
> {
  system: Pick<System, 'deviceName' | 'getRandomBytes' | 'onAppStateChange' | 'onNetworkChange'>;
  files: Pick<LocalFiles, 'copyFromUri' | 'getSize' | 'remove' | 'upload'>;
}

/** What exists once for the life of the app. */
export interface Services extends PersistedStore {
  device: StoreDevice;
  api: ApiClient;
  tokenManager: TokenManager;
  socket: AppSocket;
  emitEvent: EmitEvent;
  createId: () => string;
}

export interface SessionContext extends Services {
  account: Account;
  /** Aborts at sign-out. Work that resumes afterwards must not touch the store. */
  signal: AbortSignal;
}

/** Once `signal` has aborted, the store and the tokens may belong to another user. */
export function assertSessionActive(signal: AbortSignal): void {
  if (signal.aborted) throw new DomainError('unauthenticated', 'The session has ended');
}
