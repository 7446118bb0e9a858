import { createRetryTimer } from '@/lib/async/retry-timer';
import type { SessionContext } from '@/store/services';

import { updateSyncStatus } from './slice';
import type { SyncLoop } from './sync-loop';

/** Keeps the socket connected, and syncs on its events, until the session ends. */
export function connectSocket({ socket, store, signal }: SessionContext, syncLoop: SyncLoop): void {
  // Socket.IO does not reconnect after the server refuses or closes the socket. The pull refreshes
  // an expired access token, or ends a revoked session.
  const reconnectTimer = createRetryTimer(async () => {
    await syncLoop.pullNow();
    if (!signal.aborted) socket.connect();
  }, signal);

  function handleConnect(): void {
    reconnectTimer.resetBackoff();
    store.dispatch(updateSyncStatus({ isSocketConnected: true }));
    void syncLoop.syncNow();
  }

  function handleConnectError(): void {
    if (!socket.active) reconnectTimer.scheduleRetry();
  }

  function handleDisconnect(): void {
    store.dispatch(updateSyncStatus({ isSocketConnected: false }));
    void syncLoop.pullNow();
    if (!socket.active) reconnectTimer.scheduleRetry();
  }

  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectError);
  socket.on('disconnect', handleDisconnect);
  socket.on('sync', syncLoop.pullNow);
  socket.connect();

  signal.addEventListener('abort', () => {
    socket.off('connect', handleConnect);
    socket.off('connect_error', handleConnectError);
    socket.off('disconnect', handleDisconnect);
    socket.off('sync', syncLoop.pullNow);
    socket.disconnect();
  });
}

/** Syncs on a return to the foreground and on a change of network, until the session ends. */
export function subscribeToDevice({ device, signal }: SessionContext, syncLoop: SyncLoop): void {
  const unsubscribeFromAppState = device.system.onAppStateChange((appState) => {
    if (appState === 'active') void syncLoop.syncNow();
  });
  // The signal can be wrong either way, so the request itself decides whether the app is online.
  const unsubscribeFromNetwork = device.system.onNetworkChange(() => void syncLoop.syncNow());

  signal.addEventListener('abort', () => {
    unsubscribeFromAppState();
    unsubscribeFromNetwork();
  });
}
