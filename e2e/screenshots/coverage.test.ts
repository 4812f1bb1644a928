import { readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { listEmailKinds } from '../support/email-kinds';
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

test('every kind of email has a capture', () => {
  const fileNames = readdirSync(SCREENSHOT_DIRECTORY);

  const missingKinds = listEmailKinds().filter(
    (kind) => !fileNames.includes(`${kind}--light.png`),
  );

  expect(missingKinds).toEqual([]);
});
