import { getContentUriAsync } from 'expo-file-system/legacy';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { AppState, Dimensions, Platform } from 'react-native';

import type { IncomingShares, ShareRequest, ShareSheet } from '../sharing';
import { getFileUri } from './file-uris';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile({ path, mimeType, title }: ShareRequest): Promise<void> {
  const { width, height } = Dimensions.get('window');
  return Sharing.shareAsync(getFileUri(path), {
    mimeType,
    dialogTitle: title,
    // An iPad shows the sheet as a popover at this point.
    anchor: { x: width / 2, y: height / 2 },
  });
}

async function openFile(request: ShareRequest): Promise<void> {
  if (Platform.OS !== 'android') return shareFile(request);

  const data = await getContentUriAsync(getFileUri(request.path));
  const intent = { data, type: request.mimeType, flags: FLAG_GRANT_READ_URI_PERMISSION };
  // This rejects when no installed app views the type.
  await startActivityAsync('android.intent.action.VIEW', intent).catch(() => shareFile(request));
}

export const shareSheet: ShareSheet = { shareFile, openFile };

export const incomingShares: IncomingShares = {
  getSharedText() {
    // An iOS app can share a page's title and its URL as two payloads.
    const payloads = Sharing.getSharedPayloads();
    const payload =
      payloads.find(({ shareType }) => shareType === 'url') ??
      payloads.find(({ shareType }) => shareType === 'text');
    return payload?.value ?? null;
  },
  clearSharedText: () => Sharing.clearSharedPayloads(),
  onChange(listener) {
    const linkSubscription = Linking.addEventListener('url', listener);
    // If iOS does not let the share extension open the app, the payload is read on the next visit.
    const stateSubscription = AppState.addEventListener('change', listener);
    return () => {
      linkSubscription.remove();
      stateSubscription.remove();
    };
  },
};
