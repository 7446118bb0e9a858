import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { localFiles } from '@/lib/device/native/local-files';

import {
  resetFileSystem,
  storedFiles,
  writeStoredFile,
} from '../../support/native/fake-file-system';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const CAMERA_URI = 'file:///app/Caches/Camera/photo.jpg';

beforeEach(() => {
  resetFileSystem();
  storedFiles.set(CAMERA_URI, 'jpeg');
});

test('copying a file creates its parent directory', async () => {
  await localFiles.copyFromUri(CAMERA_URI, 'documents/uploads/a.jpg');

  expect(storedFiles.get('file:///app/Documents/uploads/a.jpg')).toBe('jpeg');
});

test('characters that a URI reserves are percent-encoded in file names', async () => {
  const path = 'cache/exports/דירה [2] #1 50%?.pdf';
  await localFiles.copyFromUri(CAMERA_URI, path);

  expect(await localFiles.getUri(path)).toBe(
    'file:///app/Caches/exports/%D7%93%D7%99%D7%A8%D7%94%20%5B2%5D%20%231%2050%25%3F.pdf',
  );
});

test('written bytes are read back as base64', async () => {
  File.mockImplementation((uri) => ({
    create() {},
    write: (bytes) => writeStoredFile(uri, bytes),
  }));

  await localFiles.writeBytes('cache/exports/a.csv', Uint8Array.of(1, 2, 3));

  expect(await localFiles.readBase64('cache/exports/a.csv')).toBe('AQID');
});

test('a bundled asset is read from its downloaded copy', async () => {
  storedFiles.set('file:///app/Caches/font.ttf', 'font');
  Asset.fromModule.mockReturnValue({
    downloadAsync: async () => ({ localUri: 'file:///app/Caches/font.ttf' }),
  });

  expect(await localFiles.readAssetBase64(1)).toBe(btoa('font'));
});

test('a missing file has no size and no URI', async () => {
  expect(await localFiles.getSize('documents/missing')).toBeNull();
  expect(await localFiles.getUri('documents/missing')).toBeNull();
});

test('removing a missing path succeeds', async () => {
  await expect(localFiles.remove('documents/missing')).resolves.toBeUndefined();
});
