import { MAX_IMAGE_DIMENSION_PX, TARGET_IMAGE_SIZE_BYTES } from '@invoicing/contract/receipt-images';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import type { Images, LocalImage } from '../ports/images';

const INITIAL_JPEG_QUALITY = 0.8;
const FALLBACK_JPEG_QUALITIES = [0.6, 0.4, 0.2];

async function saveAsJpeg(image: ImageRef): Promise<LocalImage> {
  let jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: INITIAL_JPEG_QUALITY });
  for (const quality of FALLBACK_JPEG_QUALITIES) {
    if (new File(jpeg.uri).size <= TARGET_IMAGE_SIZE_BYTES) {
      break;
    }
    jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  }
  return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height };
}

export const nativeImages: Images = {
  async requestPermission(source) {
    const permission = await (source === 'camera'
      ? ImagePicker.requestCameraPermissionsAsync()
      : ImagePicker.requestMediaLibraryPermissionsAsync());
    return permission.granted ? 'granted' : 'denied';
  },

  async pickImages(source, maxCount) {
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }));
    // Android phones without the system photo picker ignore selectionLimit.
    return (assets ?? []).slice(0, maxCount).map(({ uri, width, height }) => ({ uri, width, height }));
  },

  async resizeImage({ uri }) {
    const context = ImageManipulator.manipulate(uri);
    // A decoded photo occupies tens of megabytes of native memory until it is released.
    const nativeObjects: { release: () => void }[] = [context];
    try {
      // The picker may report a size of 0. The decoded image has the real size, with the EXIF orientation applied.
      const original = await context.renderAsync();
      nativeObjects.push(original);
      const scale = Math.min(1, MAX_IMAGE_DIMENSION_PX / Math.max(original.width, original.height));
      const size = { width: Math.round(original.width * scale), height: Math.round(original.height * scale) };
      const resized = await context.resize(size).renderAsync();
      nativeObjects.push(resized);
      return await saveAsJpeg(resized);
    } finally {
      for (const nativeObject of nativeObjects) {
        nativeObject.release();
      }
    }
  },

  openSettings: () => Linking.openSettings(),
};
