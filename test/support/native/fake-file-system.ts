/** File contents by URI. */
export const storedFiles = new Map();
const directories = new Set();

/** Like both native modules, this refuses to write into a directory that does not exist. */
export function writeStoredFile(uri, content) {
  if (!directories.has(uri.slice(0, uri.lastIndexOf('/')))) {
    throw new Error(`The directory of ${uri} does not exist`);
  }
  storedFiles.set(uri, content);
}

export function resetFileSystem() {
  storedFiles.clear();
  directories.clear();
}

/** Replaces `expo-file-system/legacy`. */
export const fakeFileSystem = {
  documentDirectory: 'file:///app/Documents/',
  cacheDirectory: 'file:///app/Caches/',
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
  FileSystemUploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
  makeDirectoryAsync: async (uri) => void directories.add(uri),
  getInfoAsync: async (uri) => ({
    exists: storedFiles.has(uri),
    size: storedFiles.get(uri)?.length,
  }),
  readAsStringAsync: async (uri, { encoding }) =>
    Buffer.from(storedFiles.get(uri)).toString(encoding),
  copyAsync: async ({ from, to }) => writeStoredFile(to, storedFiles.get(from)),
  async moveAsync({ from, to }) {
    writeStoredFile(to, storedFiles.get(from));
    storedFiles.delete(from);
  },
  async deleteAsync(uri, options) {
    if (!storedFiles.delete(uri) && !options?.idempotent) throw new Error(`${uri} does not exist`);
  },
  getContentUriAsync: async (uri) => uri.replace('file:///', 'content://'),
  createDownloadResumable: jest.fn(),
  createUploadTask: jest.fn(),
};
