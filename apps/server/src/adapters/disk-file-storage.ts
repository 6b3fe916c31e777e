import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { FileStorage } from '../ports/file-storage.ts';

export function createDiskFileStorage(mediaDirectory: string): FileStorage {
  return {
    async writeFile(storagePath, content) {
      const filePath = path.join(mediaDirectory, storagePath);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await fs.writeFile(temporaryPath, content, { flush: true, mode: 0o640 });
      await fs.rename(temporaryPath, filePath);
    },
    readFile: (storagePath) => fs.readFile(path.join(mediaDirectory, storagePath)),
    deletePath: (storagePath) => fs.rm(path.join(mediaDirectory, storagePath), { recursive: true, force: true }),
  };
}
