import { randomBytes } from 'node:crypto';

/** A 2 × 2 picture, as an upload source. */
export const SAMPLE_PHOTO = {
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWPQj03Sj01igFAAGUoDuZ7S660AAAAASUVORK5CYII=',
  name: 'sample.png',
  mime: 'image/png',
};

/** What a phone keeps across restarts. */
export function createMemoryDisk() {
  return { tokens: new Map(), values: new Map(), files: new Map() };
}

function createMapStorage(values, beforeWrite) {
  async function setItem(key, value) {
    await beforeWrite(key, value);
    values.set(key, value);
  }
  async function removeItem(key) {
    await beforeWrite(key, null);
    values.delete(key);
  }
  return {
    setItem,
    removeItem,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    // Key by key, because these are not atomic on iOS.
    async multiSet(entries) {
      for (const [key, value] of entries) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
  };
}

function createMemoryFiles(files, beforeWrite, fetchResponse) {
  return {
    /** `sourceUri` is a `data:` URI. */
    async copyFromUri(sourceUri, path) {
      const bytes = new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
      await beforeWrite(path, bytes);
      files.set(path, bytes);
    },
    getSize: async (path) => files.get(path)?.length ?? null,
    async remove(path) {
      await beforeWrite(path, null);
      for (const storedPath of [...files.keys()]) {
        if (storedPath === path || storedPath.startsWith(`${path}/`)) files.delete(storedPath);
      }
    },
    getUri: async (path) => (files.has(path) ? `memory:${path}` : null),
    readBase64: async (path) => Buffer.from(files.get(path)).toString('base64'),
    async download({ url, path, headers }) {
      const response = await fetchResponse(url, { method: 'GET', headers });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (response.status === 200) files.set(path, bytes);
      return { status: response.status, contentType: response.headers.get('Content-Type') };
    },
    async upload({ url, path, headers, fields, mimeType, onProgress }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append('file', new Blob([files.get(path)], { type: mimeType }), 'file');
      const response = await fetchResponse(url, { method: 'POST', headers, body });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    },
  };
}

/**
 * Creates a StoreDevice in memory. `beforeWrite(key, value)` runs before each change to `disk`, with
 * a null value for a removal; it can throw, or never resolve, to simulate a full disk or a kill.
 */
export function createMemoryDevice(
  apiUrl,
  { disk = createMemoryDisk(), beforeWrite = (_key, _value) => {}, fetchResponse = fetch } = {},
) {
  const crashReports = { user: null, errors: [] };
  return {
    apiUrl,
    disk,
    crashReports,
    tokenStorage: createMapStorage(disk.tokens, beforeWrite),
    keyValueStorage: createMapStorage(disk.values, beforeWrite),
    files: createMemoryFiles(disk.files, beforeWrite, fetchResponse),
    system: {
      deviceName: 'Test device',
      getRandomBytes: (byteCount) => randomBytes(byteCount),
      onAppStateChange: () => () => {},
      onNetworkChange: () => () => {},
    },
    crashReporter: {
      setUser: (user) => void (crashReports.user = user),
      captureError: (error) => void crashReports.errors.push(error),
    },
  };
}
