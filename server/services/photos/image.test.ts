import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createImage,
  createTruncatedFile,
  JPEG_FILE,
  SVG_FILE,
} from '../../test/fixtures/images';
import { encodeImage } from './image';

/** A 2x2 grid of grey levels, row by row, as a camera stores it for each EXIF orientation. */
const STORED_GRID_BY_ORIENTATION = {
  1: [0, 80, 160, 240],
  2: [80, 0, 240, 160],
  3: [240, 160, 80, 0],
  4: [160, 240, 0, 80],
  5: [0, 160, 80, 240],
  6: [80, 240, 0, 160],
  7: [240, 80, 160, 0],
  8: [160, 0, 240, 80],
};

/** Matches channel values within the error of JPEG compression and of a colour conversion. */
function approximateChannels(values) {
  return values.map((value) => expect.closeTo(value, -1));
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

  it.each(Object.entries(STORED_GRID_BY_ORIENTATION))(
    'applies EXIF orientation %s',
    async (orientation, storedGrid) => {
      const raw = { width: 2, height: 2, channels: 1 };
      const file = await sharp(Buffer.from(storedGrid), { raw })
        .resize(32, 32, { kernel: 'nearest' })
        .withMetadata({ orientation: Number(orientation) })
        .jpeg()
        .toBuffer();

      const { full } = await encodeImage(file);

      const pixels = await sharp(full).extractChannel(0).raw().toBuffer();
      const corners = [0, 31, -32, -1].map((index) => pixels.at(index));
      expect(corners).toEqual(
        approximateChannels(STORED_GRID_BY_ORIENTATION[1]),
      );
    },
  );

  it('converts Display P3 colours to sRGB', async () => {
    const file = await createImage({ background: 'rgb(220, 40, 60)' })
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();

    const { full } = await encodeImage(file);

    const [red, green, blue] = await sharp(full).raw().toBuffer();
    expect([red, green, blue]).toEqual(approximateChannels([220, 40, 60]));
  });

  it('converts CMYK to sRGB', async () => {
    const file = await createImage().toColourspace('cmyk').jpeg().toBuffer();

    const { full } = await encodeImage(file);

    expect((await sharp(full).metadata()).space).toBe('srgb');
  });

  it('accepts a progressive JPEG', async () => {
    const file = await createImage({ width: 80 })
      .jpeg({ progressive: true })
      .toBuffer();

    expect((await encodeImage(file)).width).toBe(80);
  });

  it('drops the video that follows the image of a motion photo', async () => {
    const motionPhoto = Buffer.concat([JPEG_FILE, Buffer.from('ftypmp42')]);

    expect(await encodeImage(motionPhoto)).toEqual(
      await encodeImage(JPEG_FILE),
    );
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
    ['an SVG', async () => SVG_FILE],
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
