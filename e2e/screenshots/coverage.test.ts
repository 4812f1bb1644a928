import { readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { listRegisteredScreens } from '../support/registered-screens';
import { SCREENSHOT_DIRECTORY } from '../support/write-screenshot';

test('every registered screen has a capture', () => {
  const capturedScreens = readdirSync(SCREENSHOT_DIRECTORY).map(
    (fileName) => fileName.split('--')[0],
  );

  const missingScreens = listRegisteredScreens().filter(
    (screen) => !capturedScreens.includes(screen),
  );

  expect(missingScreens).toEqual([]);
});
