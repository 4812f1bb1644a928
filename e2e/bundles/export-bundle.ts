import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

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
          API_URL: 'https://dayline.example',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          NODE_ENV: 'production',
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
