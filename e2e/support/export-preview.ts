/** A setup project, so that the site's journeys use the other cores meanwhile. */
import { test } from '@playwright/test';
import { getBuildPath } from './build-path';
import { runExpoExport } from './expo-export';

test("exports the app's browser preview", async () => {
  await runExpoExport('dev', [
    '--platform=web',
    `--output-dir=${getBuildPath('preview')}`,
    // As in `npm run dev`. Minifying nearly doubles the export's CPU time.
    '--no-minify',
  ]);
});
