import type { BrowserDevice } from '../automation/browser-device';

/** Waits for the camera's first frames, which arrive after the screen is otherwise idle. */
export async function waitForVideo({ page }: BrowserDevice): Promise<void> {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}
