import type { Studio, User } from '@traklin/domain/account/records';

import { selectRecord } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

import type { Account } from './slice';

type SessionStatus = 'starting' | 'signedOut' | 'signedIn' | 'signedInOffline';

function selectAccount({ session }: RootState): Account {
  if (!session.account) throw new Error(`No account exists while status is ${session.status}`);
  return session.account;
}

export function selectIsSignedIn(state: RootState): boolean {
  return state.session.status === 'signedIn';
}

export function selectSessionStatus(state: RootState): SessionStatus {
  return selectIsSignedIn(state) && !state.sync.isOnline ? 'signedInOffline' : state.session.status;
}

export function selectCurrentUser(state: RootState): User {
  const { user } = selectAccount(state);
  return selectRecord(state, 'users', user.id) ?? user;
}

export function selectOptionalUser(state: RootState): User | undefined {
  return selectIsSignedIn(state) ? selectCurrentUser(state) : undefined;
}

export function selectStudio(state: RootState): Studio {
  const { studio } = selectAccount(state);
  return selectRecord(state, 'studios', studio.id) ?? studio;
}
