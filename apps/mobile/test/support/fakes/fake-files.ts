import type {
  DownloadRequest,
  DownloadResult,
  LocalFile,
  PickedDocument,
  UploadRequest,
} from '../../../src/ports/files';

const CACHE_DIRECTORY = 'file:///cache/';
const DOWNLOAD_DIRECTORY = `${CACHE_DIRECTORY}downloads/`;
const DOCUMENT_DIRECTORY = 'file:///documents/';

/** An in-memory file system whose transfers go through `fetch`. */
export function createFakeFiles(fetch: (url: string, init: RequestInit) => Promise<Response>) {
  const contentsByUri = new Map<string, Buffer>();
  const previewedFiles: LocalFile[] = [];
  let documentToPick: PickedDocument | null = null;

  function readFile(uri: string) {
    const content = contentsByUri.get(uri);
    if (content === undefined) {
      throw new Error(`uri ${uri} does not exist`);
    }
    return content;
  }

  function writeCacheFile(fileName: string, content: Buffer) {
    contentsByUri.set(CACHE_DIRECTORY + fileName, content);
    return CACHE_DIRECTORY + fileName;
  }

  function listDirectory(directory: string) {
    return [...contentsByUri.keys()].filter((uri) => uri.startsWith(directory));
  }

  function clearDirectory(directory: string) {
    listDirectory(directory).forEach((uri) => contentsByUri.delete(uri));
  }

  return {
    previewedFiles,
    readFile,
    writeCacheFile,
    listDurableCopies: () => listDirectory(DOCUMENT_DIRECTORY),
    clearCacheDirectory: () => clearDirectory(CACHE_DIRECTORY),

    /** Sets the file that the user selects in the document picker. Until then, the user cancels. */
    setDocumentToPick(name: string, mimeType: string, content: string | Buffer) {
      const bytes = Buffer.from(content);
      documentToPick = { uri: writeCacheFile(name, bytes), name, mimeType, sizeBytes: bytes.length };
    },

    async saveDurableCopy(sourceUri: string, fileName: string) {
      contentsByUri.set(DOCUMENT_DIRECTORY + fileName, readFile(sourceUri));
    },
    getDurableUri: (fileName: string) => DOCUMENT_DIRECTORY + fileName,
    hasDurableCopy: (fileName: string) => contentsByUri.has(DOCUMENT_DIRECTORY + fileName),
    deleteDurableCopy: (fileName: string) => void contentsByUri.delete(DOCUMENT_DIRECTORY + fileName),
    deleteDownloads: async () => clearDirectory(DOWNLOAD_DIRECTORY),
    previewFile: async (file: LocalFile) => void previewedFiles.push(file),
    pickDocument: async () => documentToPick,

    async downloadFile({ url, headers, fileName, signal, onProgress }: DownloadRequest): Promise<DownloadResult> {
      const response = await fetch(url, { headers, signal });
      const content = Buffer.from(await response.arrayBuffer());
      if (!response.ok) {
        return { isSuccess: false, status: response.status };
      }
      onProgress({ transferredBytes: content.length, totalBytes: content.length });
      contentsByUri.set(DOWNLOAD_DIRECTORY + fileName, content);
      return { isSuccess: true, uri: DOWNLOAD_DIRECTORY + fileName };
    },

    async uploadFile({ url, headers, file, fields, signal, onProgress }: UploadRequest) {
      const content = readFile(file.uri);
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', new Blob([content], { type: file.mimeType }), file.name);
      onProgress({ transferredBytes: content.length / 2, totalBytes: content.length });
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
  };
}
