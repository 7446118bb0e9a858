export type Unsubscribe = () => void;

/** `inactive` is iOS only: the app switcher, a system prompt or an incoming phone call. */
export type AppState = 'active' | 'inactive' | 'background';

export interface System {
  /** Names this device in the list of signed-in devices. */
  deviceName: string;
  /** BCP 47 tags in the user's order of preference, such as `['he-IL', 'en-US']`. */
  getLanguageTags(): string[];
  /** The IANA time zone. */
  getTimeZone(): string;
  /** Cryptographically random. Hermes has no global `crypto`. */
  getRandomBytes(byteCount: number): Uint8Array;
  getAppState(): AppState;
  onAppStateChange(listener: (state: AppState) => void): Unsubscribe;
  /** A hint for retrying early. It can be wrong, so it must never block a request. */
  onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens an `https:`, `tel:` or `mailto:` URL. Rejects when no installed app handles it. */
  openUrl(url: string): Promise<void>;
}
