import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type InlineConfig, type Rolldown } from 'vite';

const SITE_SOURCE_DIRECTORY = fileURLToPath(
  new URL('../../web', import.meta.url),
);

/** Returns an empty directory that is removed when the process exits. */
export function createSiteDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'dayline-site-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Builds the booking site as `npm run build` does. */
export async function buildSite(outputDirectory: string): Promise<void> {
  await build(createConfig(outputDirectory, null));
}

/** Resolves after the first build, and builds again whenever a source file changes. */
export async function watchSite(outputDirectory: string): Promise<void> {
  // With the `watch` option, `build` returns a watcher instead of the output.
  const watcher = (await build(
    createConfig(outputDirectory, {}),
  )) as Rolldown.RolldownWatcher;
  await new Promise<void>((resolve) => {
    watcher.on('event', ({ code }) => {
      if (code === 'END') resolve();
    });
  });
}

function createConfig(
  outDir: string,
  watch: Rolldown.WatcherOptions | null,
): InlineConfig {
  return {
    root: SITE_SOURCE_DIRECTORY,
    logLevel: 'warn',
    build: { outDir, emptyOutDir: true, watch },
  };
}
