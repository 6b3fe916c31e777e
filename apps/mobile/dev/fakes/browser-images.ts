import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Images } from '../../src/ports/images';

// Smaller than on a phone, so that five queued images fit in localStorage.
const MAX_WIDTH_PX = 1000;

export const browserImages: Images = {
  requestPermission: () => Promise.resolve('granted'),

  async pickImages(_source, maxCount) {
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true });
    return (assets ?? []).slice(0, maxCount);
  },

  async resizeImage({ uri, width }) {
    const image = await ImageManipulator.manipulate(uri)
      .resize({ width: Math.min(width, MAX_WIDTH_PX) })
      .renderAsync();
    return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  },

  openSettings: () => Promise.resolve(),
};
