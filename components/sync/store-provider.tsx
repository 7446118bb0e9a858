import { useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import { AppClientContext } from '@/hooks/use-app-client';
import { useDevice } from '@/hooks/use-device';
import type { Device } from '@/lib/device/device';
import { createAppClient, type AppClient } from '@/store/app-client';

// The root mounts again after an error boundary's retry and when Android recreates the activity.
// A second client on the same storage would overwrite the first one's replica.
const clientsByDevice = new WeakMap<Device, AppClient>();

function getOrStartClient(device: Device): AppClient {
  let client = clientsByDevice.get(device);
  if (!client) {
    client = createAppClient(device);
    clientsByDevice.set(device, client);
    void client.start();
  }
  return client;
}

export function StoreProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const [client] = useState(() => getOrStartClient(device));
  return (
    <AppClientContext value={client}>
      <Provider store={client.store}>{children}</Provider>
    </AppClientContext>
  );
}
