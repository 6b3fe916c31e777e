import type { LocalFile } from './files';

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: LocalFile) => Promise<void>;
}
