import { selectIsSignedIn, selectSessionStatus } from '@/store/session/selectors';

import { useAppClient } from './use-app-client';
import { useStoreSelector } from './use-store-selector';

export function useSession() {
  const { signIn, signOut } = useAppClient();
  const status = useStoreSelector(selectSessionStatus);
  const isSignedIn = useStoreSelector(selectIsSignedIn);
  const wasSessionRevoked = useStoreSelector((state) => state.session.wasRevoked);
  return { status, isSignedIn, wasSessionRevoked, signIn, signOut };
}
