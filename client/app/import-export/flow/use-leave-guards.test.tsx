import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressControl } from '@/test/render-app';
import {
  chooseFile,
  IMPORT_ROUTE,
  openImport,
  openPreview,
} from '@/test/screens/open-import-export';

/** Sends the event of Android's back, or of a swipe that iOS has cancelled. */
async function goBackNatively() {
  if (Platform.OS === 'android') {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  await fireEventAsync(
    screen.getByText('Import customers'),
    'nativeDismissCancelled',
    { nativeEvent: { dismissCount: 1 } },
  );
}

async function correctColumn() {
  const { device } = await openImport();
  await chooseFile(device);
  await pressControl(/^Email: Email/);
  await pressControl('Notes', 'radio');
}

it('returns from the preview to the corrected columns', async () => {
  await correctColumn();
  await pressControl('Continue');
  await screen.findByText('Ready to import');

  await goBackNatively();

  expect(await screen.findByLabelText(/^Email: Notes/)).toBeOnTheScreen();
});

it('returns from untouched columns to the file without a question', async () => {
  const { device } = await openImport();
  await chooseFile(device);
  await screen.findByText('Check the columns');

  await goBackNatively();

  expect(await screen.findByText('Bring your customers')).toBeOnTheScreen();
});

it('discards corrected columns only after a confirmation', async () => {
  await correctColumn();

  await goBackNatively();
  await pressControl('Discard choices');

  expect(await screen.findByText('Bring your customers')).toBeOnTheScreen();
});

it('asks before leaving during an import', async () => {
  const { server } = await openPreview();
  server.pauseRoute(IMPORT_ROUTE);
  await pressControl('Import 2 customers');

  await goBackNatively();

  expect(await screen.findByText('Leave during the import?')).toBeOnTheScreen();
});
