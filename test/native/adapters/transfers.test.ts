import { downloadFile, uploadFile } from '@/lib/device/native/transfers';

import {
  fakeFileSystem,
  resetFileSystem,
  storedFiles,
  writeStoredFile,
} from '../../support/native/fake-file-system';

const request = {
  url: 'http://127.0.0.1/files',
  path: 'documents/files/photo',
  headers: { Authorization: 'Bearer token' },
  timeoutMs: 1000,
};
const uploadRequest = { ...request, mimeType: 'image/jpeg', fields: { name: 'מטבח.jpg' } };
const cancelAsync = jest.fn(async () => {});

function stubDownload(getResponse) {
  fakeFileSystem.createDownloadResumable.mockImplementation((_url, fileUri) => ({
    cancelAsync,
    async downloadAsync() {
      writeStoredFile(fileUri, 'body');
      return getResponse();
    },
  }));
}

function stubUpload(getResponse) {
  fakeFileSystem.createUploadTask.mockImplementation((_url, _uri, _options, reportProgress) => ({
    cancelAsync,
    uploadAsync: () => Promise.resolve(reportProgress).then(getResponse),
  }));
}

beforeEach(resetFileSystem);

test('a 200 download is stored at the requested path only', async () => {
  stubDownload(() => ({ status: 200, headers: { 'content-type': 'image/jpeg' } }));

  expect(await downloadFile(request)).toEqual({ status: 200, contentType: 'image/jpeg' });
  expect([...storedFiles.keys()]).toEqual(['file:///app/Documents/files/photo']);
});

test('the body of a refused download is not stored', async () => {
  stubDownload(() => ({ status: 401, headers: {} }));

  expect((await downloadFile(request)).status).toBe(401);
  expect(storedFiles.size).toBe(0);
});

test('an interrupted download leaves no partial file', async () => {
  stubDownload(() => Promise.reject(new Error('Connection lost')));

  await expect(downloadFile(request)).rejects.toThrow('Connection lost');
  expect(storedFiles.size).toBe(0);
});

test('an upload is a multipart request in a foreground session', async () => {
  stubUpload(() => ({ status: 200, body: '{}' }));

  await uploadFile(uploadRequest);

  expect(fakeFileSystem.createUploadTask.mock.lastCall[2]).toEqual({
    uploadType: fakeFileSystem.FileSystemUploadType.MULTIPART,
    sessionType: fakeFileSystem.FileSystemSessionType.FOREGROUND,
    fieldName: 'file',
    mimeType: 'image/jpeg',
    parameters: { name: 'מטבח.jpg' },
    headers: request.headers,
  });
});

test('an upload reports its progress as a fraction', async () => {
  const onProgress = jest.fn();
  stubUpload((reportProgress) => {
    reportProgress({ totalBytesSent: 250, totalBytesExpectedToSend: 1000 });
    return { status: 200, body: '{}' };
  });

  await uploadFile({ ...uploadRequest, onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('a stalled upload is cancelled', async () => {
  stubUpload(() => new Promise(() => {}));

  await expect(uploadFile({ ...uploadRequest, timeoutMs: 1 })).rejects.toThrow('No progress');
  expect(cancelAsync).toHaveBeenCalled();
});

test("the library's copy of the multipart body is deleted", async () => {
  stubUpload(() => {
    storedFiles.set('file:///app/Caches/uploads/photo', 'multipart body');
    return { status: 200, body: '{}' };
  });

  await uploadFile(uploadRequest);

  expect(storedFiles.size).toBe(0);
});
