import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { DeviceContext } from '@/hooks/use-device';
import type { Device } from '@/lib/device/device';

const routeContext = require.context('./app', true, /\.tsx?$/);

export function startApp(device: Device): void {
  function App() {
    return (
      <DeviceContext value={device}>
        <ExpoRoot context={routeContext} />
      </DeviceContext>
    );
  }

  registerRootComponent(App);
}
