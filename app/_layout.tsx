import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppRoot } from '@/components/navigation/app-root';
import { DisplaySettingsProvider } from '@/components/navigation/display-settings-provider';
import { CrashScreen } from '@/components/navigation/crash-screen';
import { StoreProvider } from '@/components/sync/store-provider';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  return (
    <StoreProvider>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <AppRoot />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </StoreProvider>
  );
}

/** Replaces the whole tree, including the store's provider, so it cannot read the preferences. */
export function ErrorBoundary(props: ErrorBoundaryProps) {
  return (
    <DisplaySettingsProvider preferences={{ language: 'system', appearance: 'system' }}>
      <CrashScreen {...props} canNavigate={false} />
    </DisplaySettingsProvider>
  );
}
