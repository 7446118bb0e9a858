import { useLinkingURL } from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getLinkedRoute } from '@/lib/navigation/linked-route';

/** Keeps a link that arrived while signed out, and opens it after sign-in. */
export function useLinkAfterSignIn(isSignedIn: boolean) {
  const url = useLinkingURL();
  const pendingRouteRef = useRef<string | null>(null);

  const storeLink = useEffectEvent((linkUrl: string) => {
    // A password reset returns through a link to Sign-in, which must not erase the pending route.
    if (!isSignedIn) pendingRouteRef.current = getLinkedRoute(linkUrl) ?? pendingRouteRef.current;
  });

  useEffect(() => {
    if (url) storeLink(url);
  }, [url]);

  useEffect(() => {
    if (!isSignedIn || pendingRouteRef.current === null) return;
    router.navigate(pendingRouteRef.current as Href, { withAnchor: true });
    pendingRouteRef.current = null;
  }, [isSignedIn]);
}
