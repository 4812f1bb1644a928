import sharp from 'sharp';

export function createImage({
  width = 80,
  height = 60,
  background = 'teal',
} = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export const JPEG_FILE = await createImage().jpeg().toBuffer();

export const SVG_FILE = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
);

export async function createTruncatedFile(format) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const file = await sharp({
    create: { width: 400, height: 400, channels: 3, noise },
  })
    .toFormat(format)
    .toBuffer();
  return file.subarray(0, file.length / 2);
}
