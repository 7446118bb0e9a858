/** Presses the shutter once the fake camera delivers frames. */
export async function takePhoto({ page }) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await page.getByRole('button', { name: 'Take photo' }).last().click();
  await page.getByRole('button', { name: 'Retake' }).waitFor();
}
