/** Checks the Info.plist and the Android manifest that the config plugins produce. */
import { beforeAll, expect, it } from 'vitest';
import { EXPORT_TIMEOUT_MS, runExpoCommand } from '../support/expo-export';

let ios;
let android;

beforeAll(async () => {
  const output = await runExpoCommand('client', [
    'config',
    '--type=introspect',
    '--json',
  ]);
  ({ ios, android } = JSON.parse(output)._internal.modResults);
}, EXPORT_TIMEOUT_MS);

it("explains on iOS the camera and the photo library in Dayline's words, and nothing else", () => {
  const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Dayline uses/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Dayline uses/),
  });
});

it('asks on Android for no permission that the app does not use', () => {
  const names = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

// The text is English, and the timeline's gestures measure from the left.
it('does not mirror the layout on an Android phone in a right-to-left language', () => {
  const setting = android.strings.resources.string.find(
    ({ $ }) => $.name === 'ExpoLocalization_supportsRTL',
  );

  expect(setting?._).toBe('false');
});
