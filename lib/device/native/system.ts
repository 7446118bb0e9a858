import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppState, System } from '../system';

function normalizeAppState(status: AppStateStatus): AppState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function createSystem(apiUrl: string): System {
  // NetInfo's default is to poll a Google server and to expect status 204.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    deviceName: Constants.deviceName ?? '',
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    getAppState: () => normalizeAppState(NativeAppState.currentState),
    onAppStateChange(listener) {
      const subscription = NativeAppState.addEventListener('change', (status) =>
        listener(normalizeAppState(status)),
      );
      return () => subscription.remove();
    },
    onNetworkChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    openSettings: () => Linking.openSettings(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
