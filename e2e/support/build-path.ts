import { join } from 'node:path';

export function getBuildPath(app: 'preview' | 'site', filePath = ''): string {
  const buildDirectory = process.env.BUILD_DIRECTORY;
  if (!buildDirectory) throw new Error('BUILD_DIRECTORY is not set');
  return join(buildDirectory, app, filePath);
}
