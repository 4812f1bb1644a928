/** Renders the PNG files that the two `app.json` files name from the SVG sources in `client/assets/`. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const TRANSPARENT_ICON_NAMES = [
  'adaptive-icon-foreground',
  'adaptive-icon-monochrome',
  'notification-icon',
  'splash-icon',
];

function resolveFromRoot(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

// The App Store refuses an icon that has an alpha channel.
const icon = sharp(resolveFromRoot('client/assets/icon.svg')).removeAlpha();
await icon.toFile(resolveFromRoot('client/assets/icon.png'));
// Expo Go cannot load an icon from outside the project's directory.
await icon.toFile(resolveFromRoot('dev/icon.png'));

for (const name of TRANSPARENT_ICON_NAMES) {
  const basePath = resolveFromRoot(`client/assets/${name}`);
  await sharp(`${basePath}.svg`).toFile(`${basePath}.png`);
}
