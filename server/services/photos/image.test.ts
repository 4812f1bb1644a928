import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createImage } from '../../test/images';
import { encodeImage } from './image';

async function createTruncatedFile(format) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const file = await sharp({
    create: { width: 400, height: 400, channels: 3, noise },
  })
    .toFormat(format)
    .toBuffer();
  return file.subarray(0, file.length / 2);
}

describe('encodeImage', () => {
  it.each(['jpeg', 'png', 'webp'])(
    'converts %s to a JPEG of the same size',
    async (format) => {
      const size = { width: 80, height: 60 };

      const { full } = await encodeImage(
        await createImage(size).toFormat(format).toBuffer(),
      );

      expect(await sharp(full).metadata()).toMatchObject({
        ...size,
        format: 'jpeg',
      });
    },
  );

  it('limits the long edge to 2048 px', async () => {
    const file = await createImage({ width: 3000, height: 4000 })
      .jpeg()
      .toBuffer();

    expect(await encodeImage(file)).toMatchObject({
      width: 1536,
      height: 2048,
    });
  });

  it('makes a thumbnail with the same proportions', async () => {
    const file = await createImage({ width: 2000, height: 1000 })
      .jpeg()
      .toBuffer();

    const { thumbnail } = await encodeImage(file);

    expect(await sharp(thumbnail).metadata()).toMatchObject({
      width: 512,
      height: 256,
    });
  });

  it('applies the EXIF orientation', async () => {
    const file = await createImage({ width: 80, height: 60 })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    expect(await encodeImage(file)).toMatchObject({ width: 60, height: 80 });
  });

  it('drops EXIF with its GPS position', async () => {
    const file = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 43/1 0/1' } })
      .jpeg()
      .toBuffer();

    const { full } = await encodeImage(file);

    expect(await sharp(file).metadata()).toHaveProperty('exif');
    expect(await sharp(full).metadata()).not.toHaveProperty('exif');
  });

  it('accepts a JPEG that the decoder only warns about', async () => {
    const file = await createImage({ width: 80 }).jpeg().toBuffer();
    const scanOffset = file.indexOf(Buffer.from([0xff, 0xda]));
    // Some phones write 0 as the end of the spectral selection, in place of 63.
    file[scanOffset + file.readUInt16BE(scanOffset + 2)] = 0;

    expect((await encodeImage(file)).width).toBe(80);
  });

  it('makes transparent pixels white', async () => {
    const file = await createImage({ background: 'transparent' })
      .png()
      .toBuffer();

    const { full } = await encodeImage(file);

    const channelValues = await sharp(full).raw().toBuffer();
    expect(new Set(channelValues)).toEqual(new Set([255]));
  });

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    [
      'an SVG',
      async () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
        ),
    ],
    ['a GIF', () => createImage().gif().toBuffer()],
    ['a truncated JPEG', () => createTruncatedFile('jpeg')],
    ['a truncated PNG', () => createTruncatedFile('png')],
    ['a truncated WebP', () => createTruncatedFile('webp')],
  ])('refuses %s', async (_, createFile) => {
    await expect(encodeImage(await createFile())).rejects.toMatchObject({
      code: 'invalid_file',
    });
  });

  it('accepts exactly 50 megapixels', async () => {
    const file = await createImage({ width: 10_000, height: 5000 })
      .jpeg()
      .toBuffer();

    expect((await encodeImage(file)).width).toBe(2048);
  });

  it('refuses more than 50 megapixels', async () => {
    const file = await createImage({ width: 10_000, height: 5001 })
      .jpeg()
      .toBuffer();

    await expect(encodeImage(file)).rejects.toMatchObject({
      code: 'payload_too_large',
    });
  });
});
