import { ImageManipulator } from 'expo-image-manipulator';
import { photoEncoder } from './photo-encoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///original.heic' };

function mockNativeImage(size) {
  const image = {
    ...size,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///resized.jpg' }),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn().mockResolvedValue(image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

it.each([
  [{ width: 4032, height: 3024 }, { width: 2048 }],
  [{ width: 3024, height: 4032 }, { height: 2048 }],
])('resizes %j by its long edge', async (size, expected) => {
  const { context } = mockNativeImage(size);

  await photoEncoder.encodePhoto(PHOTO);

  expect(context.resize).toHaveBeenCalledWith(expected);
});

it('does not enlarge a small photo', async () => {
  const { context } = mockNativeImage({ width: 800, height: 600 });

  await photoEncoder.encodePhoto(PHOTO);

  expect(context.resize).not.toHaveBeenCalled();
});

it('saves a JPEG at quality 0.8', async () => {
  const { image } = mockNativeImage({ width: 800, height: 600 });

  await photoEncoder.encodePhoto(PHOTO);

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.8,
  });
});

it('releases the native objects when saving fails', async () => {
  const { context, image } = mockNativeImage({ width: 800, height: 600 });
  image.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(photoEncoder.encodePhoto(PHOTO)).rejects.toThrow('Disk full');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});
