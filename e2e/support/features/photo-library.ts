import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { pressControl, pressMenuAction } from '../app';

const ARTWORK_DIRECTORY = fileURLToPath(
  new URL('../../../dev/seed/artwork', import.meta.url),
);
const ARTWORK_NAMES = [
  'styling-chairs',
  'storefront',
  'lounge',
  'scissors-and-comb',
  'nail-polish',
  'balayage',
  'braid',
  'skin-fade',
];

let samplePhotos: Promise<Buffer[]> | undefined;

/** Returns drawings of the seed as JPEG files, rendered once per process. */
export function renderSamplePhotos(): Promise<Buffer[]> {
  samplePhotos ??= Promise.all(
    ARTWORK_NAMES.map((name) =>
      sharp(`${ARTWORK_DIRECTORY}/${name}.svg`).jpeg().toBuffer(),
    ),
  );
  return samplePhotos;
}

export async function chooseFromLibrary(
  page: Page,
  ...buffers: Buffer[]
): Promise<void> {
  await pressControl(page, 'Upload');
  await answerSourceMenu(page, buffers);
}

/** Picks the library in the open menu, and answers the file chooser that stands for it in a browser. */
export async function answerSourceMenu(
  page: Page,
  buffers: Buffer[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressMenuAction(page, 'Choose from library');
  const files = buffers.map((buffer, index) => ({
    name: `photo-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

/** Call it before the app launches. */
export async function denyCamera(page: Page): Promise<void> {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  // Chromium's fake camera opens even without the permission.
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}
