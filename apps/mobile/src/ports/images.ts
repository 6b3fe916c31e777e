export type ImageSource = 'library' | 'camera';

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface Images {
  requestPermission: (source: ImageSource) => Promise<'granted' | 'denied'>;
  /**
   * Resolves to an empty array when the user cancels. The camera returns at most one image.
   * Rejects when the system cannot read a selected image.
   */
  pickImages: (source: ImageSource, maxCount: number) => Promise<LocalImage[]>;
  /**
   * Writes an upright JPEG of at most 2000 px and about 1 MB to the cache directory.
   * Rejects when `image` cannot be decoded.
   */
  resizeImage: (image: LocalImage) => Promise<LocalImage>;
  openSettings: () => Promise<void>;
}
