import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Operates the browser's fakes of a phone's system UI. */
export function createSystemControls(page: Page) {
  const unlockPrompt = page.getByRole('dialog', { name: 'Biometric prompt' });

  return {
    unlockPrompt,

    answerUnlockPrompt: (answer: 'Pass' | 'Fail' | 'Not set up') =>
      unlockPrompt.getByRole('button', { name: answer }).click(),

    setScreenLockSetUp: (isSetUp: boolean) =>
      page.evaluate((value) => window.automation.setScreenLockSetUp(value), isSetUp),

    /** Shares `text` to the app, as another app would. */
    shareText: (text: string) =>
      page.evaluate((value) => window.automation.receiveSharedText(value), text),

    /** Waits for the share sheet, saves its file and closes it. */
    async receiveSharedFile() {
      const sheet = page.getByRole('dialog', { name: 'Share sheet' });
      const saveLink = sheet.getByRole('link', { name: 'Save' });
      const name = await saveLink.getAttribute('download');
      const mimeType = await saveLink.getAttribute('type');
      const [download] = await Promise.all([page.waitForEvent('download'), saveLink.click()]);
      const bytes = await readFile(await download.path());
      await sheet.getByRole('button', { name: 'Close' }).click();
      return { name, mimeType, bytes };
    },

    /** Enters `YYYY-MM-DD` or `HH:mm` in the open date or time picker. */
    fillPicker: (value: string) => page.getByTestId('date-time-picker').last().fill(value),

    setAppState: (state: 'active' | 'background') =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        state === 'active' ? 'visible' : 'hidden',
      ),
  };
}
