export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedDocument extends LocalFile {
  sizeBytes: number | null;
}

export interface TransferProgress {
  transferredBytes: number;
  /** Null for a streamed response, which has no Content-Length. */
  totalBytes: number | null;
}

interface FileRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

export interface DownloadRequest extends FileRequest {
  fileName: string;
}

export interface UploadRequest extends FileRequest {
  /** Sent as the multipart part `file`, after `fields`. */
  file: LocalFile;
  fields: Record<string, string>;
}

export type DownloadResult = { isSuccess: true; uri: string } | { isSuccess: false; status: number };

export interface Files {
  /**
   * Copies `sourceUri` into the document directory, which the operating system never purges.
   * Store `fileName`, not a URI: iOS moves that directory when the app is updated.
   */
  saveDurableCopy: (sourceUri: string, fileName: string) => Promise<void>;
  getDurableUri: (fileName: string) => string;
  hasDurableCopy: (fileName: string) => boolean;
  /** Does nothing when `fileName` does not exist. */
  deleteDurableCopy: (fileName: string) => void;
  /** Saves the response body in the cache directory. Rejects when no complete response arrives. */
  downloadFile: (request: DownloadRequest) => Promise<DownloadResult>;
  /** Deletes downloaded files and cached remote images. */
  deleteDownloads: () => Promise<void>;
  /** Resolves for every HTTP status. Rejects when no response arrives. */
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
  /** Opens the system viewer. Rejects when no installed app can display `file`. */
  previewFile: (file: LocalFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedDocument | null>;
}
