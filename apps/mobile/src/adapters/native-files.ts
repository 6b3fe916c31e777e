import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import type { Files } from '../ports/files';

// expo-file-system reports an HTTP error only in the message: "status: 404" on Android, "status 404" on iOS.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

function getDurableFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const nativeFiles: Files = {
  saveDurableCopy: (sourceUri, fileName) => new File(sourceUri).copy(getDurableFile(fileName), { overwrite: true }),
  getDurableUri: (fileName) => getDurableFile(fileName).uri,
  hasDurableCopy: (fileName) => getDurableFile(fileName).exists,

  deleteDurableCopy(fileName) {
    deleteIfExists(getDurableFile(fileName));
  },

  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    try {
      const file = await File.downloadFileAsync(url, new File(directory, fileName), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) => {
          onProgress({ transferredBytes: bytesWritten, totalBytes: totalBytes > 0 ? totalBytes : null });
        },
      });
      return { isSuccess: true, uri: file.uri };
    } catch (error) {
      const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
      if (status === undefined) {
        throw error;
      }
      return { isSuccess: false, status: Number(status) };
    }
  },

  async deleteDownloads() {
    deleteIfExists(getDownloadDirectory());
    await Image.clearDiskCache();
  },

  uploadFile: ({ url, headers, file, fields, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // An iOS background session waits for a connection instead of failing, which would hide that the phone is offline.
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => {
        onProgress({ transferredBytes: bytesSent, totalBytes });
      },
    }),

  previewFile: ({ uri, name, mimeType }) => new File(uri).preview({ title: name, mimeType }),

  async pickDocument(mimeTypes) {
    // The copy turns an Android content:// URI into a file that stays readable for a second upload.
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const { uri, name, mimeType = 'application/octet-stream', size = null } = asset;
    return { uri, name, mimeType, sizeBytes: size };
  },
};
