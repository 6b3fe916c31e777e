import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { nativeImages } from '../../src/adapters/native-images';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
// The URI of a saved image is its size in bytes.
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ size: Number(uri) })) }));

function mockDecodedImage(originalSize, bytesAtFullQuality = 1000) {
  let size = originalSize;
  const context = {
    release: jest.fn(),
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    renderAsync: jest.fn(async () => ({
      ...size,
      release: jest.fn(),
      saveAsync: async ({ compress }) => ({ ...size, uri: String(compress * bytesAtFullQuality) }),
    })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

const PICKED_IMAGE = { uri: 'file:///photo.heic', width: 0, height: 0 };

test.each([
  ['library', 'requestMediaLibraryPermissionsAsync'],
  ['camera', 'requestCameraPermissionsAsync'],
])('a refused %s permission is denied', async (source, functionName) => {
  ImagePicker[functionName].mockResolvedValueOnce({ granted: false, canAskAgain: false });

  expect(await nativeImages.requestPermission(source)).toBe('denied');
});

test('a cancelled picker returns no images', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImages.pickImages('camera', 5)).toEqual([]);
});

test('a picker that ignores the limit is cut to it', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: Array(4).fill(PICKED_IMAGE) });

  expect(await nativeImages.pickImages('library', 2)).toHaveLength(2);
});

test.each([
  [
    { width: 3000, height: 4000 },
    { width: 1500, height: 2000 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('an image that decodes to %j is saved as %j', async (decodedSize, expected) => {
  mockDecodedImage(decodedSize);

  expect(await nativeImages.resizeImage(PICKED_IMAGE)).toMatchObject(expected);
});

test('the quality drops until the file is within 1 MB', async () => {
  mockDecodedImage({ width: 2000, height: 2000 }, 2_000_000);

  expect((await nativeImages.resizeImage(PICKED_IMAGE)).uri).toBe('800000');
});

test('an undecodable image releases its native memory', async () => {
  const context = mockDecodedImage({});
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(nativeImages.resizeImage(PICKED_IMAGE)).rejects.toThrow('Could not load');

  expect(context.release).toHaveBeenCalled();
});
