/** A setup project, so that the site's journeys use the other cores meanwhile. */
import { test } from '@playwright/test';
import { getBuildPath } from './build-path';
import { runExpoExport } from './expo-export';

test("exports the app's browser preview", async () => {
  // With `--no-minify` no row can be dragged: gesture-handler's web code compares class names.
  await runExpoExport('dev', [
    '--platform=web',
    `--output-dir=${getBuildPath('preview')}`,
  ]);
});
