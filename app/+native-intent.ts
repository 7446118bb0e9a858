/**
 * expo-sharing opens the app at `traklin://expo-sharing`, which is not a route. The current screen
 * stays, and share import reads the payload from `Device.incomingShares`.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.includes('://expo-sharing')) return path;
  return initial ? '/' : null;
}
