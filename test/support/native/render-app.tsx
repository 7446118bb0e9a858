import { act, fireEvent, renderHook, renderRouter, screen } from 'expo-router/testing-library';

import { StoreProvider } from '@/components/sync/store-provider';
import { useAppClient } from '@/hooks/use-app-client';
import { DeviceContext } from '@/hooks/use-device';
import { createNativeDevice } from '@/lib/device/native/native-device';

import { createMemoryDevice } from '../memory-device';

jest.mock('@react-native-community/datetimepicker', () => () => null);

const TIMER_STEP_MS = 100;

const pendingRequests = new Set();
const nodeFetch = globalThis.fetch;

/** Buffers the body, so that a request is complete once this resolves. */
async function fetchWholeResponse(url, init) {
  const response = await nodeFetch(url, init);
  const body = await response.text();
  return Object.assign(response, { text: async () => body });
}

globalThis.fetch = (url, init) => {
  const request = fetchWholeResponse(url, init).finally(() => pendingRequests.delete(request));
  pendingRequests.add(request);
  return request;
};

/** Advances the fake timers until no request is pending. */
async function waitUntilIdle() {
  do {
    await act(async () => {
      await Promise.allSettled(pendingRequests);
      await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
    });
    // Effects of the render above can start timers and requests of their own.
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  } while (pendingRequests.size > 0);
}

/** The native device with storage of its own, and with no files or incoming shares. */
function createTestDevice(apiUrl, language) {
  const native = createNativeDevice({ apiUrl });
  const memory = createMemoryDevice(apiUrl);
  return {
    ...native,
    ...memory,
    system: {
      ...native.system,
      ...memory.system,
      getLanguageTags: () => [language],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    files: { ...memory.files, getSize: async () => 1, getUri: async (path) => `file:///${path}` },
    incomingShares: { ...native.incomingShares, getSharedText: () => null },
  };
}

/** Starts the app's store against the server at `apiUrl`, signed in when `credentials` are given. */
export async function startApp({ apiUrl, language, credentials }) {
  jest.useFakeTimers();
  const device = createTestDevice(apiUrl, language);

  function DeviceProvider({ children }) {
    return <DeviceContext value={device}>{children}</DeviceContext>;
  }

  // A device has one client, so every later render uses this one.
  const { result, unmount } = renderHook(useAppClient, {
    wrapper: (props) => (
      <DeviceProvider>
        <StoreProvider {...props} />
      </DeviceProvider>
    ),
  });
  const client = result.current;
  unmount();
  // Jest has no WebSocket.
  client.socket.connect = () => client.socket;
  await waitUntilIdle();
  if (credentials) await Promise.all([client.signIn(credentials), waitUntilIdle()]);

  return {
    client,
    device,
    stop: client.stop,
    takeCrashReports: () => device.crashReports.errors.splice(0),
    async pressText(text) {
      fireEvent.press(screen.getByText(text));
      await waitUntilIdle();
    },
    async renderRoute(initialUrl) {
      renderRouter('./app', { initialUrl, wrapper: DeviceProvider });
      await waitUntilIdle();
    },
  };
}
