import { renderArtworks } from '@dayline/dev/seed/photos';
import type { Page } from '@playwright/test';
import { pressControl } from './app';

/** Returns the seed's drawings as JPEG files. */
export async function renderSamplePhotos(): Promise<Buffer[]> {
  return (await renderArtworks()).map(({ image }) => image.full);
}

/** Presses Upload and answers the file chooser, which is a browser's photo library. */
export async function chooseFromLibrary(
  page: Page,
  ...buffers: Buffer[]
): Promise<void> {
  await pressControl(page, 'Upload');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose from library');
  const files = buffers.map((buffer, index) => ({
    name: `photo-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}
