import { readFile } from 'node:fs/promises';
import {
  getVisibleText,
  launchAppOnTab,
  openTab,
  pressControl,
} from '../../support/app';
import { expect, test } from '../../support/fixtures';
import {
  chooseFile,
  createCsvFile,
  getSamplePath,
  openImport,
} from '../../support/features/import-export';
import { createEmptyShop, createUnbookedShop } from '../../support/shops';

test('an owner imports a workbook of customers and exports them again', async ({
  page,
  backend,
}) => {
  await openImport(page, await createEmptyShop(backend), 'customers');
  await chooseFile(page, getSamplePath('vagaro.xlsx'));
  await pressControl(page, 'Continue');
  await pressControl(page, 'Import 5 customers');
  await pressControl(page, 'View customers');
  await expect(getVisibleText(page, 'José Núñez')).toBeVisible();

  await openTab(page, 'Shop');
  await pressControl(page, /^Import and export/);
  const downloadEvent = page.waitForEvent('download');
  await pressControl(page, /^Export customers/);
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(
    /^juniper-studio.*-customers-2027-01-08\.csv$/,
  );
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFF.*Zoë 王/s,
  );
});

test('an imported booking appears in the list that was already loaded', async ({
  page,
  backend,
}) => {
  await launchAppOnTab(page, await createUnbookedShop(backend), 'Bookings');
  await openTab(page, 'Shop');
  await pressControl(page, /^Import and export/);
  await pressControl(page, /^Import upcoming bookings/);
  await chooseFile(
    page,
    createCsvFile('bookings.csv', [
      'Date,Time,Booked for,Service,Staff',
      '02/03/2027,10:00,Ava Chen,Cut and finish,Maya',
    ]),
  );

  await pressControl(page, /^Booked for:/);
  await pressControl(page, 'Full name', 'radio');
  await pressControl(page, 'Continue');
  await pressControl(page, /^Tue, Mar 2, 2027/, 'radio');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Import 1 booking');
  await pressControl(page, 'View bookings');

  await expect(getVisibleText(page, /Mar 2/)).toBeVisible();
  await expect(getVisibleText(page, 'Ava Chen')).toBeVisible();
});
