import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpoExport } from '../support/expo-export';

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

interface Bundle {
  code: string;
  /** The path of each module from the repository's root, such as `/client/index.ts`. */
  sources: string[];
}

/** Bundles `client/` as a release build does, and reads the result. */
export async function exportBundles(): Promise<Record<Platform, Bundle>> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'dayline-bundle-'));
  try {
    await runExpoExport('client', [
      '--platform=ios',
      '--platform=android',
      `--output-dir=${outputDirectory}`,
      '--source-maps',
      // The tests read the bundle as text.
      '--no-bytecode',
      // A phone's release build is not minified either, because Hermes compiles it.
      '--no-minify',
    ]);
    return {
      ios: await readBundle(outputDirectory, 'ios'),
      android: await readBundle(outputDirectory, 'android'),
    };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

async function readBundle(
  outputDirectory: string,
  platform: Platform,
): Promise<Bundle> {
  const readOutput = (path: string): Promise<string> =>
    readFile(join(outputDirectory, path), 'utf8');

  const metadata: ExportMetadata = JSON.parse(
    await readOutput('metadata.json'),
  );
  const bundlePath = metadata.fileMetadata[platform].bundle;
  const sourceMap: { sources: string[] } = JSON.parse(
    await readOutput(`${bundlePath}.map`),
  );
  return { code: await readOutput(bundlePath), sources: sourceMap.sources };
}
