import { waitForVideo } from '../../../dev/screens/wait-for-video';

/** Presses the shutter once the fake camera delivers frames. */
export async function takePhoto({ page }) {
  await waitForVideo({ page });
  await page.getByRole('button', { name: 'Take photo' }).last().click();
  await page.getByRole('button', { name: 'Retake' }).waitFor();
}
