import { describe, expect, it } from 'vitest';
import {
  importFile,
  importRows,
  listBookingValues,
  postRows,
} from '../../../test/imports/bookings/requests';
import { createXlsx, postImport } from '../../../test/imports/files';
import { createShop } from '../../../test/fixtures/shops';
import { toInstant, TOMORROW } from '../../../test/time';

const JULY_8 = toInstant('10:00', '2030-07-08');
const AUGUST_7 = toInstant('10:00', '2030-08-07');

describe('the order of day and month', () => {
  it.each([
    ['25/01/2030', AUGUST_7],
    ['01/25/2030', JULY_8],
  ])('is settled by a later, past row with %s', async (date, expected) => {
    const shop = await createShop();

    await importRows(shop, [{ date: '07/08/2030' }, { date }]);

    expect(await listBookingValues(shop, 'startAt')).toEqual([expected]);
  });

  it('is asked for in a dry run, even if only one reading is upcoming', async () => {
    const rows = [{ date: '07/07/2030' }, { date: '1/7/30' }];

    const result = await importRows(await createShop(), rows, { dryRun: true });

    expect(result).toMatchObject({
      ambiguousDate: {
        rowNumber: 3,
        text: '1/7/30',
        dayFirst: '2030-07-01',
        monthFirst: '2030-01-07',
      },
      createdCount: 0,
      skippedRows: [],
    });
  });

  it('must be known for an import', async () => {
    const response = await postRows(await createShop(), [
      { date: '07.08.2030' },
    ]);

    expect(response.body).toMatchObject({
      code: 'invalid_file',
      fileProblem: { code: 'ambiguous_dates', rowNumber: 2 },
    });
  });

  it.each([
    ['day_first', AUGUST_7],
    ['month_first', JULY_8],
  ])('follows dateOrder %s', async (dateOrder, expected) => {
    const shop = await createShop();

    await importRows(shop, [{ date: '07/08/2030' }], { dateOrder });

    expect(await listBookingValues(shop, 'startAt')).toEqual([expected]);
  });

  it('is not settled by a file that shows both', async () => {
    const rows = [
      { date: '25/07/2030' },
      { date: '07/26/2030' },
      { date: '07/08/2030' },
    ];

    const result = await importRows(await createShop(), rows, { dryRun: true });

    expect(result.ambiguousDate.text).toBe('07/08/2030');
  });

  it('is one for the file, so a date in the rarer order is skipped', async () => {
    const rows = [
      { date: '25/07/2030' },
      { date: '07/26/2030' },
      { date: '07/27/2030' },
    ];

    const result = await importRows(await createShop(), rows);

    expect(result.skippedRows).toEqual([
      {
        rowNumber: 2,
        name: 'Ava Chen',
        code: 'invalid_value',
        field: 'date',
        value: '25/07/2030',
      },
    ]);
  });
});

describe('a file with one column for the start', () => {
  const csv = `Date,Customer,Service\n${TOMORROW},Ava Chen,Haircut`;

  it('takes the time from an XLSX date cell', async () => {
    const shop = await createShop();
    const file = await createXlsx([
      ['Start', 'Customer', 'Service'],
      [new Date(`${TOMORROW}T14:10Z`), 'Ava Chen', 'Haircut'],
    ]);

    await importFile(shop, file);

    expect(await listBookingValues(shop, 'startAt')).toEqual([
      toInstant('14:10'),
    ]);
  });

  it.each(['date', 'time'])(
    'reads both from a column mapped as %s',
    async (startField) => {
      const shop = await createShop();
      const columns = [startField, 'name', 'service'].map((field, index) => ({
        index,
        field,
      }));

      await importFile(shop, csv.replace(TOMORROW, '$& 14:10'), {
        columns: JSON.stringify(columns),
      });

      expect(await listBookingValues(shop, 'startAt')).toEqual([
        toInstant('14:10'),
      ]);
    },
  );

  it('lacks the field in a dry run if its dates have no time', async () => {
    const result = await importFile(await createShop(), csv, { dryRun: true });

    expect(result).toMatchObject({ missingFields: ['time'], skippedRows: [] });
  });

  it('is refused if its dates have no time', async () => {
    const { owner } = await createShop();

    const response = await postImport(owner, 'bookings', csv);

    expect(response.body.fileProblem).toEqual({ code: 'missing_columns' });
  });
});
