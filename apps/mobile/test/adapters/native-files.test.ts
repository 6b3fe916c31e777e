import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { nativeFiles } from '../../src/adapters/native-files';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
  UploadType: { MULTIPART: 'multipart' },
  Directory: jest.fn(() => ({ create: jest.fn() })),
  // The result of upload shows what the library received.
  File: Object.assign(
    jest.fn((...parts) => ({ uri: parts.join('/'), upload: async (url, options) => ({ parts, url, ...options }) })),
    { downloadFileAsync: jest.fn() },
  ),
}));

const REQUEST = {
  url: 'https://api.example.com/media',
  headers: { Authorization: 'Bearer token' },
  fileName: 'a.pdf',
  onProgress: jest.fn(),
};

test.each(['response has status: 404', 'response has status 404'])(
  'the download error "%s" is an HTTP status',
  async (message) => {
    File.downloadFileAsync.mockRejectedValue(new Error(`Unable to download a file: ${message}`));

    expect(await nativeFiles.downloadFile(REQUEST)).toEqual({ isSuccess: false, status: 404 });
  },
);

test('a download without a response rejects', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('The network connection was lost'));

  await expect(nativeFiles.downloadFile(REQUEST)).rejects.toThrow('connection was lost');
});

test('a streamed download reports no total', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file, { onProgress }) => {
    onProgress({ bytesWritten: 10, totalBytes: -1 });
    return file;
  });

  await nativeFiles.downloadFile(REQUEST);

  expect(REQUEST.onProgress).toHaveBeenLastCalledWith({ transferredBytes: 10, totalBytes: null });
});

test('an upload is a multipart request for the file URI', async () => {
  const file = { uri: nativeFiles.getDurableUri('a.jpg'), mimeType: 'image/jpeg' };

  expect(await nativeFiles.uploadFile({ ...REQUEST, file, fields: { id: '1' } })).toMatchObject({
    parts: ['file:///documents/a.jpg'],
    uploadType: 'multipart',
    fieldName: 'file',
    parameters: { id: '1' },
    headers: REQUEST.headers,
  });
});

test('a cancelled document picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickDocument(['text/csv'])).toBeNull();
});
