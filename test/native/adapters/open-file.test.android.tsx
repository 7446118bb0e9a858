import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';

import { shareSheet } from '@/lib/device/native/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const request = { path: 'cache/plan.pdf', mimeType: 'application/pdf', title: 'Plan' };

test('a file is opened by content URI with read permission', async () => {
  await shareSheet.openFile(request);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://app/Caches/plan.pdf',
    type: 'application/pdf',
    flags: 1,
  });
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a file that no app views is shared instead', async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await shareSheet.openFile(request);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});
