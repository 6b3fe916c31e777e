import { MAX_IMAGE_DIMENSION_PX, TARGET_IMAGE_SIZE_BYTES } from '@invoicing/contract/receipt-images';
import sharp from 'sharp';
import { ApiError } from '../../api-error.ts';

const MAX_PIXEL_COUNT = 50_000_000;
const INITIAL_QUALITY = 80;
const QUALITY_STEP = 20;

// sharp detects the format from the content. With every other decoder blocked, an SVG named .jpg is never parsed.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng'] });
// No image is processed twice.
sharp.cache(false);

interface StoredImage {
  content: Buffer;
  width: number;
  height: number;
}

function throwUnsupportedImage(error: unknown): never {
  throw new ApiError('unsupported_image', `file is not a complete JPEG or PNG image: ${String(error)}`);
}

async function encodeJpeg(upload: Buffer, quality: number): Promise<StoredImage> {
  // Many phone cameras write JPEGs that cause decoder warnings, which the default of failOn refuses.
  const { data, info } = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(MAX_IMAGE_DIMENSION_PX, MAX_IMAGE_DIMENSION_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnsupportedImage);
  if (data.length > TARGET_IMAGE_SIZE_BYTES && quality > QUALITY_STEP) {
    return encodeJpeg(upload, quality - QUALITY_STEP);
  }
  return { content: data, width: info.width, height: info.height };
}

/** Returns an upright JPEG within the size limits and without metadata, which can include a location. */
export async function normalizeImage(upload: Buffer): Promise<StoredImage> {
  if (upload.length === 0) {
    throwUnsupportedImage('it is empty');
  }
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(throwUnsupportedImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('image_too_large', `file has ${width} × ${height} pixels, more than ${MAX_PIXEL_COUNT}`);
  }
  return encodeJpeg(upload, INITIAL_QUALITY);
}
