import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppLockGate } from '@/components/app-lock/app-lock-gate';
import { UiProvider } from '@/components/ui/ui-provider';
import { useLinkAfterSignIn } from '@/hooks/navigation/use-link-after-sign-in';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { usePreferences } from '@/hooks/use-preferences';
import { useSession } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';

import { DisplaySettingsProvider } from './display-settings-provider';

/** Renders nothing, which keeps the splash screen up, until fonts and the session have loaded. */
export function AppRoot() {
  const areFontsReady = useAppFonts();
  const { status, isSignedIn } = useSession();
  const { preferences } = usePreferences();
  if (!areFontsReady || status === 'starting') return null;

  return (
    <DisplaySettingsProvider preferences={preferences}>
      <AppLockGate>
        <UiProvider>
          <RootStack isSignedIn={isSignedIn} />
        </UiProvider>
      </AppLockGate>
    </DisplaySettingsProvider>
  );
}

function RootStack({ isSignedIn }: { isSignedIn: boolean }) {
  const { dismissAll } = useToast();
  useLinkAfterSignIn(isSignedIn);

  useEffect(() => {
    // A banner's text or a toast's Undo must not reach the next user.
    if (!isSignedIn) dismissAll();
  }, [isSignedIn, dismissAll]);

  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
