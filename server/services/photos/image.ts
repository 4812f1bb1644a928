import { ApiError, PHOTO_LIMITS } from '@dayline/core';
import sharp, { type Metadata, type Sharp } from 'sharp';

const INPUT_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_EDGE_PX = 512;

export const IMAGE_CONTENT_TYPE = 'image/jpeg';

export interface EncodedImage {
  full: Buffer;
  thumbnail: Buffer;
  /** The dimensions of `full`, in pixels. */
  width: number;
  height: number;
}

/** Decodes `file` and encodes its pixels again, so nothing else of an upload is ever served. */
export async function encodeImage(file: Buffer): Promise<EncodedImage> {
  await checkImageHeader(file);
  const { data: full, info } = await convertToJpeg(file, PHOTO_LIMITS.maxEdgePx)
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidFile);
  const thumbnail = await convertToJpeg(full, THUMBNAIL_EDGE_PX).toBuffer();
  return { full, thumbnail, width: info.width, height: info.height };
}

async function checkImageHeader(file: Buffer): Promise<void> {
  const { format, width, height } =
    await readHeader(file).catch(throwInvalidFile);
  if (!INPUT_FORMATS.includes(format)) throwInvalidFile();
  if (width * height > PHOTO_LIMITS.maxPixels) {
    throw new ApiError(
      'payload_too_large',
      `file of ${width}x${height} pixels exceeds the limit of ${PHOTO_LIMITS.maxPixels} pixels`,
    );
  }
}

/** Async, so that the error that sharp throws at once for an empty file is a rejection too. */
async function readHeader(file: Buffer): Promise<Metadata> {
  // sharp's own pixel limit fails like a damaged file, and a header decodes no pixel.
  return sharp(file, { limitInputPixels: false }).metadata();
}

/** sharp writes no metadata unless asked to, so EXIF and its GPS position are dropped. */
function convertToJpeg(input: Buffer, maxEdgePx: number): Sharp {
  // By default sharp also fails on warnings, which intact JPEGs of some cameras cause.
  return sharp(input, { failOn: 'error' })
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_LIMITS.jpegQuality * 100 });
}

function throwInvalidFile(): never {
  throw new ApiError(
    'invalid_file',
    'file is not a complete JPEG, PNG or WebP image',
  );
}
