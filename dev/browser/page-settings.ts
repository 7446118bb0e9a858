/** Reads a query parameter and removes it, so that the router never sees it. */
export function takeQueryParameter(name: string): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  history.replaceState(history.state, '', url);
  return value;
}

/** Session storage is per tab, so a setting survives a reload without reaching other tabs. */
function readTabSetting(name: string): string | null {
  const value = takeQueryParameter(name);
  if (value !== null) sessionStorage.setItem(name, value);
  return sessionStorage.getItem(name);
}

export function readPageSettings() {
  const apiUrl = readTabSetting('api') ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL or open the page with ?api=<server URL>');

  return {
    apiUrl,
    /** Tests disconnect `apiUrl` while the printer, like a phone's, keeps working. */
    printServerUrl: readTabSetting('printServer') ?? apiUrl,
    deviceName: readTabSetting('device') ?? 'Browser',
  };
}
