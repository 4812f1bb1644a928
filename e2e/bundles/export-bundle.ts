import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const API_URL = 'https://bundle-test.dayline.example';

/**
 * Metro caches under `TMPDIR`, and its cache key omits the value of
 * `EXPO_PUBLIC_API_URL`. In a shared cache, `API_URL` would reach a real build.
 */
const CACHE_DIRECTORY = join(tmpdir(), new URL(API_URL).hostname);

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

export interface Bundle {
  code: string;
  /** The path of each module from the repository's root, such as `/client/index.ts`. */
  sources: string[];
}

/** Bundles `client/` as a release build does, and reads the result. */
export async function exportBundle(platform: Platform): Promise<Bundle> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(join(tmpdir(), 'dayline-bundle-'));
  try {
    await promisify(execFile)(
      'npx',
      [
        'expo',
        'export',
        `--platform=${platform}`,
        `--output-dir=${outputDirectory}`,
        '--source-maps',
        // The tests read the bundle as text.
        '--no-bytecode',
      ],
      {
        cwd: new URL('../../client', import.meta.url),
        env: {
          ...process.env,
          EXPO_PUBLIC_API_URL: API_URL,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          NODE_ENV: 'production',
          TMPDIR: CACHE_DIRECTORY,
        },
      },
    );
    return await readBundle(outputDirectory, platform);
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
