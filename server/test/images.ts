import sharp from 'sharp';

export function createImage({
  width = 80,
  height = 60,
  background = 'teal',
} = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export const JPEG_FILE = await createImage().jpeg().toBuffer();
