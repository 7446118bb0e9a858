import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { AppState, Dimensions } from 'react-native';

import type { IncomingShares, ShareSheet } from '../sharing';
import { getFileUri } from './file-uris';

export const shareSheet: ShareSheet = {
  shareFile({ path, mimeType, title }) {
    const { width, height } = Dimensions.get('window');
    return Sharing.shareAsync(getFileUri(path), {
      mimeType,
      dialogTitle: title,
      // An iPad shows the sheet as a popover at this point.
      anchor: { x: width / 2, y: height / 2 },
    });
  },
};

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
