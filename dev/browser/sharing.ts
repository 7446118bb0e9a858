import type { LocalFiles } from '@/lib/device/local-files';
import type { IncomingShares, ShareRequest, ShareSheet } from '@/lib/device/sharing';

import { createElement, showSystemDialog } from './dialog';
import { addListener } from './events';

const SHARED_TEXT_KEY = 'sharedText';
const SHARED_TEXT_EVENT = 'sharedtextchange';

export function createShareSheet(files: LocalFiles): ShareSheet {
  async function shareFile({ path, mimeType }: ShareRequest): Promise<void> {
    const uri = await files.getUri(path);
    if (!uri) throw new Error(`File ${path} does not exist`);

    const response = await fetch(uri);
    const href = URL.createObjectURL(new Blob([await response.blob()], { type: mimeType }));
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    const openLink = createElement('a', { href, target: '_blank' }, 'Open');
    const saveLink = createElement('a', { href, download: fileName, type: mimeType }, 'Save');
    await showSystemDialog('Share sheet', [fileName, openLink, saveLink], ['Close']);
  }

  return { shareFile, openFile: shareFile };
}

/** Does what another app does when it shares `text` to Traklin. */
export function receiveSharedText(text: string): void {
  sessionStorage.setItem(SHARED_TEXT_KEY, text);
  window.dispatchEvent(new Event(SHARED_TEXT_EVENT));
}

export const incomingShares: IncomingShares = {
  getSharedText: () => sessionStorage.getItem(SHARED_TEXT_KEY),
  clearSharedText() {
    sessionStorage.removeItem(SHARED_TEXT_KEY);
    window.dispatchEvent(new Event(SHARED_TEXT_EVENT));
  },
  onChange: (listener) => addListener(window, SHARED_TEXT_EVENT, listener),
};
