import { IMPORT_LIMITS } from '@dayline/core';
import { getVisibleText, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { test } from '../../support/fixtures';
import {
  chooseFile,
  createCsvFile,
  getSamplePath,
  openImport,
  openImportAndExport,
} from '../../support/features/import-export';
import {
  dropNextResponse,
  failRequests,
  stallRequests,
} from '../../support/network';
import {
  createEmptyShop,
  createLongName,
  createUnbookedShop,
} from '../../support/shops';

const IMPORT_PATH = /\/imports\//;
const EXPORT_PATH = /\/exports\//;

const UNTIDY_CUSTOMERS = createCsvFile('Clients January.csv', [
  'Name,Mobile,Email,Notes',
  'Ava Chen,202 555 0101,ava.chen@mail.example,Prefers mornings',
  'Mei Chen,,ava.chen@mail.example,',
  ',202 555 0177,,',
  'José Núñez,202 555 0102,,',
  'Leo Park,2.02556E+09,,',
  'Mira Patel,,mira.patel@mail,',
  'Total: 6,,,',
]);

const BOOKINGS = createCsvFile('Appointments.csv', [
  'Date,Time,Client,Service,Staff,Status',
  '01/02/2027,09:00,Zoë Wang,Balayage,Maya,Confirmed',
  '02/03/2027,10:00,Ava Chen,Cut and finish,Maya,Confirmed',
  '02/03/2027,10:15,Leo Park,Cut and finish,Maya,Confirmed',
  '02/04/2027,14:30,José Núñez,Skin fade,Theo,Confirmed',
  '02/04/2027,16:00,Mira Patel,Hot stone massage,Priya,Confirmed',
  '02/05/2027,09:00,Tom Reed,Skin fade,Theo,Cancelled',
]);

async function captureStep(page, text, state) {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, 'import', state);
}

async function captureCrowdedStep(page, text, state) {
  await getVisibleText(page, text).waitFor();
  await captureCrowdedScreen(page, 'import', state);
}

/** Leaves the next upload unanswered, and makes it report `fraction` as sent. */
async function stallUpload(page, fraction) {
  await stallRequests(page, 'POST', IMPORT_PATH);
  await page.evaluate((loaded) => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      send.call(this, body);
      if (!(body instanceof FormData)) return;
      XMLHttpRequest.prototype.send = send;
      this.upload.dispatchEvent(
        new ProgressEvent('progress', {
          lengthComputable: true,
          loaded,
          total: 100,
        }),
      );
    };
  }, fraction * 100);
}

test('Import and export', async ({ page, backend, context }) => {
  await openImportAndExport(page, await createUnbookedShop(backend));
  await getVisibleText(page, 'Take your data out').waitFor();
  await captureScreen(page, 'import-and-export', 'default');

  await failRequests(page, 'GET', EXPORT_PATH);
  await pressControl(page, /^Export bookings/);
  await getVisibleText(page, "Couldn't export your bookings.").waitFor();
  await captureScreen(page, 'import-and-export', 'export-failed');

  await stallRequests(page, 'GET', EXPORT_PATH);
  await pressControl(page, /^Export bookings/);
  await page.getByLabel('Preparing your file').waitFor();
  await captureScreen(page, 'import-and-export', 'exporting');

  await pressControl(page, 'Back');
  await pressControl(page, /^Import and export/);
  await context.setOffline(true);
  await getVisibleText(page, "You're offline.").waitFor();
  await captureScreen(page, 'import-and-export', 'offline');

  await context.setOffline(false);
  await captureCrowdedScreen(page, 'import-and-export');
});

test('files that cannot be imported', async ({ page, backend }) => {
  await openImport(page, await createEmptyShop(backend), 'customers');
  await captureStep(page, 'Bring your customers', 'choose-customers');

  await chooseFile(
    page,
    createCsvFile('Everything.csv', [' '.repeat(IMPORT_LIMITS.maxBytes + 1)]),
  );
  await captureStep(page, 'larger than 10 MB', 'too-large');

  await chooseFile(page, {
    ...UNTIDY_CUSTOMERS,
    buffer: Buffer.from('Name\nJosé Núñez', 'latin1'),
  });
  await captureStep(page, "letters we can't read", 'unknown-encoding');

  await chooseFile(
    page,
    createCsvFile('Emails.csv', [
      'Name,Email',
      ',ava@mail.example',
      ',leo@mail.example',
    ]),
  );
  await pressControl(page, 'Continue');
  await captureStep(page, 'Nothing to import', 'all-skipped');

  await failRequests(page, 'POST', IMPORT_PATH);
  await chooseFile(page, UNTIDY_CUSTOMERS);
  await captureStep(page, "Couldn't check your file", 'load-failed');

  await stallUpload(page, 0.45);
  await pressControl(page, 'Try again');
  await captureStep(page, '45%', 'loading');
});

test('columns', async ({ page, backend, context }) => {
  await openImport(page, await createEmptyShop(backend), 'customers');
  await chooseFile(page, getSamplePath('fresha.csv'));
  await captureStep(page, 'Check the columns', 'columns');

  await pressControl(page, /^Column names/);
  await captureStep(page, 'Which row has', 'header-sheet');
  await pressControl(page, 'Close');

  await context.setOffline(true);
  await captureStep(page, "You're offline.", 'offline');
  await context.setOffline(false);

  await pressControl(page, 'Back');
  await chooseFile(
    page,
    createCsvFile('Regulars.csv', [
      'Regular,Mobile,Email',
      'Ava Chen,202 555 0101,ava@mail.example',
    ]),
  );
  await captureStep(page, 'Choose a column for', 'missing-column');

  await pressControl(page, /^Regular:/);
  await captureStep(page, "What's in", 'field-sheet');
  await pressControl(page, 'Full name', 'radio');

  await pressControl(page, 'Back');
  await captureStep(page, 'Discard your column choices?', 'discard');
  await pressControl(page, 'Keep editing');

  await failRequests(page, 'POST', IMPORT_PATH);
  await pressControl(page, 'Continue');
  await captureStep(page, "Couldn't check your file", 'check-failed');

  await stallUpload(page, 1);
  await pressControl(page, 'Continue');
  await captureStep(page, 'Checking your file', 'checking');
});

test('a customer import, and the same file again', async ({
  page,
  backend,
}) => {
  await openImport(page, await createEmptyShop(backend), 'customers');
  await chooseFile(page, getSamplePath('acuity.csv'));
  await pressControl(page, 'Continue');
  await captureStep(page, 'Ready to import', 'preview-customers');

  await pressControl(page, 'Import 5 customers');
  await captureStep(page, '5 customers imported', 'result');

  await chooseFile(page, getSamplePath('acuity.csv'), 'Import another file');
  await pressControl(page, 'Continue');
  await captureStep(page, 'Already in Dayline', 'nothing-new');

  await pressControl(page, 'Import upcoming bookings');
  await chooseFile(page, getSamplePath('acuity.csv'));
  await captureCrowdedStep(
    page,
    'Choose a column for',
    'crowded-missing-column',
  );
});

test('an import that fails, and one that takes long', async ({
  page,
  backend,
}) => {
  await openImport(page, await createEmptyShop(backend), 'customers');
  await chooseFile(page, UNTIDY_CUSTOMERS);
  await pressControl(page, 'Continue');
  await dropNextResponse(page, IMPORT_PATH);
  await pressControl(page, 'Import 2 customers');
  await captureStep(page, "Couldn't finish the import.", 'save-failed');

  await stallUpload(page, 1);
  await pressControl(page, 'Import 2 customers');
  await captureStep(page, 'Saving your customers', 'saving');

  await pressControl(page, 'Back');
  await captureStep(page, 'Leave during the import?', 'leave');
});

test('skipped rows and name mismatches', async ({ page, backend }) => {
  await openImport(page, await createEmptyShop(backend), 'customers');
  await chooseFile(page, UNTIDY_CUSTOMERS);
  await pressControl(page, 'Continue');
  await pressControl(page, 'Import 2 customers');
  await captureStep(page, '2 customers imported', 'result-skipped');

  await pressControl(page, 'Shared emails', 'radio');
  await captureStep(page, 'Their email address belongs to', 'result-names');
});

test('a booking import', async ({ page, backend }) => {
  await openImport(page, await createUnbookedShop(backend), 'bookings');
  await captureStep(page, 'Bring your bookings', 'choose-bookings');

  await chooseFile(page, BOOKINGS);
  await pressControl(page, 'Continue');
  await captureStep(page, 'Which date is this?', 'date-order');

  await pressControl(page, /The month comes first/, 'radio');
  await pressControl(page, 'Continue');
  await captureStep(page, 'Ready to import', 'preview-bookings');

  await pressControl(page, 'Import 2 bookings');
  await captureStep(page, '2 bookings imported', 'result-bookings');

  await pressControl(page, 'Back');
  await pressControl(page, /^Import upcoming bookings/);
  await captureCrowdedStep(page, 'Bring your bookings', 'crowded');
  await chooseFile(page, BOOKINGS);
  await pressControl(page, 'Continue');
  await captureCrowdedStep(page, 'Which date is this?', 'crowded-date-order');
});

test('the most rows, nearly all of them skipped', async ({ page, backend }) => {
  const skippedLines = new Array(IMPORT_LIMITS.maxRowCount - 1).fill(
    'Leo Park,leo.park@mail,',
  );
  await openImport(page, await createEmptyShop(backend), 'customers');
  await chooseFile(
    page,
    createCsvFile(`${createLongName('Clients')}.csv`, [
      `Name,Email,${createLongName('Referred by')}`,
      `${createLongName('Alexandria')},alexandria.oyelaran.whitfield@mail.example,`,
      ...skippedLines,
    ]),
  );
  await captureCrowdedStep(page, 'Check the columns', 'crowded-columns');
  await getVisibleText(page, 'Not imported').scrollIntoViewIfNeeded();
  await captureCrowdedStep(page, 'Not imported', 'crowded-column-cards');

  await pressControl(page, 'Continue');
  await captureCrowdedStep(page, 'Ready to import', 'crowded-preview');

  await pressControl(page, 'Import 1 customer');
  await captureCrowdedStep(page, '1 customer imported', 'crowded-result');
  await getVisibleText(page, /^Row 4$/).scrollIntoViewIfNeeded();
  await captureCrowdedStep(page, /^Row 4$/, 'crowded-skipped-rows');
});
