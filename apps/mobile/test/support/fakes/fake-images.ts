import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ImageSource, LocalImage } from '../../../src/ports/images';
import { recordTap } from '../tap-counter';

const JPEG_CONTENT = readFileSync(path.join(__dirname, 'receipt.jpg'));

export function createFakeImages(writeCacheFile: (fileName: string, content: Buffer) => string) {
  const imagesToPick: LocalImage[] = [];
  const undecodableUris = new Set<string>();

  const images = {
    permission: 'granted' as 'granted' | 'denied',
    openSettingsCount: 0,

    /** Adds an image to the user's next selection. With an empty selection, the user cancels the picker. */
    addImageToPick({ content = JPEG_CONTENT, isDecodable = true } = {}) {
      const uri = writeCacheFile(`${randomUUID()}.jpg`, content);
      imagesToPick.push({ uri, width: 60, height: 80 });
      if (!isDecodable) {
        undecodableUris.add(uri);
      }
    },

    requestPermission: async () => images.permission,
    async pickImages(_source: ImageSource, maxCount: number) {
      recordTap();
      return imagesToPick.splice(0, maxCount);
    },
    async resizeImage(image: LocalImage) {
      if (undecodableUris.has(image.uri)) {
        throw new Error(`uri ${image.uri} cannot be decoded`);
      }
      return image;
    },
    async openSettings() {
      images.openSettingsCount += 1;
    },
  };
  return images;
}
