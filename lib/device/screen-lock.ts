/** `failed` includes a cancelled prompt; `not_set_up` means no biometrics and no passcode. */
export type UnlockResult = 'unlocked' | 'failed' | 'not_set_up';

export interface UnlockPrompt {
  message: string;
  cancelLabel: string;
}

export interface ScreenLock {
  /** True when the device has biometrics or only a passcode. */
  isSetUp(): Promise<boolean>;
  /** While the prompt is open the app state is `inactive` on iOS and can be `background` on Android. */
  requestUnlock(prompt: UnlockPrompt): Promise<UnlockResult>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setAppSwitcherPrivacy(isEnabled: boolean): Promise<void>;
}
