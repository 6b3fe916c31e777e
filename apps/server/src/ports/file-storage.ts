/** Stores receipts and receipt images. Paths are relative and start with `profiles/{profileId}/`. */
export interface FileStorage {
  /** A concurrent reader sees either the previous file or the complete new one. */
  writeFile(storagePath: string, content: Buffer): Promise<void>;
  readFile(storagePath: string): Promise<Buffer>;
  /** Deletes a file, or a directory with its content. A missing storagePath is not an error. */
  deletePath(storagePath: string): Promise<void>;
}
