import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const SITE_SOURCE_DIRECTORY = fileURLToPath(
  new URL('../../web', import.meta.url),
);

/** Builds the booking site as `npm run build` does. */
export async function buildSite(outputDirectory: string): Promise<void> {
  await build({
    root: SITE_SOURCE_DIRECTORY,
    logLevel: 'warn',
    build: { outDir: outputDirectory, emptyOutDir: true },
  });
}
