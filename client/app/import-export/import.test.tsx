import { ApiError, IMPORT_LIMITS } from '@dayline/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  chooseFile,
  createPickedFile,
  CUSTOMER_LINES,
  IMPORT_ROUTE,
  openImport,
  openPreview,
} from '@/test/screens/open-import-export';
import { pressControl } from '@/test/render-app';

describe('choosing a file', () => {
  it('refuses one over the size limit without uploading it', async () => {
    const { device, server } = await openImport();

    await chooseFile(device, CUSTOMER_LINES, {
      byteCount: IMPORT_LIMITS.maxBytes + 1,
    });

    await screen.findByText('This file is larger than 10 MB');
    expect(server.requests.map(({ route }) => route)).not.toContain(
      IMPORT_ROUTE,
    );
  });

  it("words the server's fileProblem", async () => {
    const { device, server } = await openImport();
    const fileProblem = { code: 'unknown_encoding', rowNumber: 7 };
    server.failRoute(
      IMPORT_ROUTE,
      new ApiError('invalid_file', 'Not UTF-8', { fileProblem }),
    );

    await chooseFile(device);

    expect(
      await screen.findByText("Row 7 has letters we can't read"),
    ).toBeOnTheScreen();
  });

  it('keeps it for another try after a network failure', async () => {
    const { device, server } = await openImport();
    server.loseNextResponse(IMPORT_ROUTE);
    await chooseFile(device);

    await pressControl('Try again');

    expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
  });

  it('is cancelled by Back during the upload', async () => {
    const { device, server } = await openImport();
    const resumeRoute = server.pauseRoute(IMPORT_ROUTE);
    await chooseFile(device);
    await screen.findByText('Reading your file');

    await pressControl('Back');
    await act(async () => resumeRoute());

    expect(
      screen.getByRole('button', { name: 'Choose file' }),
    ).toBeOnTheScreen();
  });
});

describe('the columns', () => {
  it('need a name before the user can continue', async () => {
    const { device } = await openImport();
    await chooseFile(device, ['Who', 'Ava Chen']);
    await screen.findByText("Choose a column for the customer's name");
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

    await pressControl(/^Who: Not imported/);
    await pressControl('Full name', 'radio');
    await pressControl('Continue');

    expect(await screen.findByText('Import 1 customer')).toBeOnTheScreen();
  });

  it('include the first row once the user says that it is no header', async () => {
    const { device } = await openImport();
    await chooseFile(device, ['Ava Chen', 'Leo Park']);

    await pressControl(/^Column names/);
    await pressControl(/^None/, 'radio');

    expect(await screen.findByText('Ava Chen · Leo Park')).toBeOnTheScreen();
  });

  it('follow a header row that is chosen during a dry run', async () => {
    const { device, server } = await openImport();
    await chooseFile(device, ['Clients', 'Name', 'Ava Chen']);
    await pressControl(/^Column names/);
    const resumeRoute = server.pauseRoute(IMPORT_ROUTE);
    await pressControl(/^None/, 'radio');

    await pressControl(/^Column names/);
    await pressControl(/^Row 2/, 'radio');
    resumeRoute();

    expect(await screen.findByLabelText(/^Name: Full name/)).toBeOnTheScreen();
  });

  it('keep an edit that is made during a dry run', async () => {
    const { device, server } = await openImport();
    await chooseFile(device);
    await pressControl(/^Email: Email/);
    await pressControl('Phone', 'radio');
    const resumeRoute = server.pauseRoute(IMPORT_ROUTE);
    await pressControl('Continue');

    await pressControl(/^Email: Phone/);
    await pressControl('Notes', 'radio');
    await act(async () => resumeRoute());
    await screen.findByRole('button', { name: 'Continue', busy: false });

    expect(screen.getByLabelText(/^Email: Notes/)).toBeOnTheScreen();
  });

  it('are those of the new file after Change', async () => {
    const { device } = await openImport();
    await chooseFile(device, ['Product', 'Shampoo']);
    device.files.pickSpreadsheet.mockResolvedValueOnce(createPickedFile());

    await pressControl('Change file');

    expect(await screen.findByLabelText(/^Name: Full name/)).toBeOnTheScreen();
  });
});

it('imports bookings in the date order that the user chooses', async () => {
  const { device, shop } = await openImport('bookings');
  await chooseFile(device, ['Date,Time,Name', '7/8/2027,10:00,Ava Chen']);
  await pressControl('Continue');
  await screen.findByText('Which date is this?');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressControl(/^Sat, Aug 7, 2027/, 'radio');
  await pressControl('Continue');
  await pressControl('Import 1 booking');

  await screen.findByText('1 booking imported');
  expect(shop.bookings).toMatchObject([
    { startAt: '2027-08-07T14:00:00.000Z' },
  ]);
});

it('finishes without an import when the file has nothing new', async () => {
  const { device, shop } = await openImport();
  shop.addCustomer({ name: 'Ava Chen', email: 'ava@mail.example' });
  await chooseFile(device, CUSTOMER_LINES.slice(0, 2));

  await pressControl('Continue');

  expect(await screen.findByText('Already in Dayline')).toBeOnTheScreen();
});

it('names the customer of a skipped row', async () => {
  const { device } = await openImport();
  await chooseFile(device, ['Name,Email', 'Leo Park,leo@']);

  await pressControl('Continue');

  await screen.findByText('Nothing to import');
  expect(screen.getByText('Leo Park')).toBeOnTheScreen();
});

it('lists a row whose email address belongs to another name', async () => {
  const shop = createOpenShop();
  shop.addCustomer({ name: 'Mei Chen', email: 'ava@mail.example' });
  await openPreview(shop);

  await pressControl('Shared emails', 'radio');

  expect(
    screen.getByText(/^Their email address belongs to Mei Chen/),
  ).toBeOnTheScreen();
});

describe('an import', () => {
  it('reports its rows as stored on Retry after a lost response', async () => {
    const { server } = await openPreview();
    server.loseNextResponse(IMPORT_ROUTE);
    await pressControl('Import 2 customers');

    await pressControl('Retry');

    expect(await screen.findByText('Already in Dayline')).toBeOnTheScreen();
  });

  it('offers no Retry after Back to the columns', async () => {
    const { server } = await openPreview();
    server.failRoute(IMPORT_ROUTE);
    await pressControl('Import 2 customers');
    await screen.findByText('Retry');

    await pressControl('Back');

    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  it("deletes the file's copy when it is done", async () => {
    const { file } = await openPreview();

    await pressControl('Import 2 customers');

    await waitFor(() => expect(file.deleteCopy).toHaveBeenCalled());
  });
});

describe('an import that the user leaves', () => {
  async function leaveDuringImport() {
    const { file, server } = await openPreview();
    const resumeRoute = server.pauseRoute(IMPORT_ROUTE);
    await pressControl('Import 2 customers');
    await pressControl('Back');
    await pressControl('Leave');
    await screen.findByText('Bring your data in');
    return { file, resumeRoute };
  }

  it('reports its counts in a toast', async () => {
    const { resumeRoute } = await leaveDuringImport();

    resumeRoute();

    expect(
      await screen.findByText('2 customers imported, 1 skipped'),
    ).toBeOnTheScreen();
  });

  it("keeps the file's copy until it is done", async () => {
    const { file, resumeRoute } = await leaveDuringImport();
    expect(file.deleteCopy).not.toHaveBeenCalled();

    resumeRoute();

    await waitFor(() => expect(file.deleteCopy).toHaveBeenCalled());
  });
});
