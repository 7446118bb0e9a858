import type { Studio, User } from '@traklin/domain/account/records';

import { selectCurrentUser, selectStudio } from '@/store/session/selectors';

import { useStoreSelector } from './use-store-selector';

/** For signed-in screens. It keeps its last value between a sign-out and their unmounting. */
export function useCurrentUser(): User {
  return useStoreSelector(selectCurrentUser);
}

export function useStudio(): Studio {
  return useStoreSelector(selectStudio);
}
