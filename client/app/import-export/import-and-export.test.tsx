import { screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openImportAndExport } from '@/test/screens/open-import-export';
import { pressControl } from '@/test/render-app';

/** Returns the arguments of `shareCsvDownload`. */
async function exportBookings({ files }) {
  await pressControl(/^Export bookings/);
  await waitFor(() => expect(files.shareCsvDownload).toHaveBeenCalled());
  return files.shareCsvDownload.mock.calls[0];
}

it('asks for decimal commas where the phone writes them', async () => {
  const { device } = await openImportAndExport(createOpenShop(), {
    locale: { usesDecimalComma: true },
  });

  const [{ url }] = await exportBookings(device);

  expect(url).toMatch(/bookings\.csv\?decimalComma=true$/);
});

it('retries a failed download', async () => {
  const { device } = await openImportAndExport();
  device.files.shareCsvDownload.mockRejectedValueOnce(new Error('Reset'));
  await exportBookings(device);

  await pressControl('Retry');

  await waitFor(() =>
    expect(device.files.shareCsvDownload).toHaveBeenCalledTimes(2),
  );
});

it('cancels the download when the user leaves', async () => {
  const { device } = await openImportAndExport();
  device.files.shareCsvDownload.mockReturnValue(new Promise(() => {}));
  const [, , signal] = await exportBookings(device);

  await pressControl('Back');

  expect(signal.aborted).toBe(true);
});

describe('with an expired session', () => {
  async function attemptExport() {
    const { device, server } = await openImportAndExport();
    device.files.clearCache.mockClear();
    server.token = null;
    await pressControl(/^Export bookings/);
    await screen.findByText(/^You've been signed out/);
    return device;
  }

  it('starts no download', async () => {
    const { files } = await attemptExport();

    expect(files.shareCsvDownload).not.toHaveBeenCalled();
  });

  it('deletes the cached files', async () => {
    const { files } = await attemptExport();

    expect(files.clearCache).toHaveBeenCalled();
  });
});
