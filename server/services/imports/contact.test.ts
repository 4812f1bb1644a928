import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readCustomers, readNames } from '../../test/imports/customers';

const EXPORTED_ID = '00000000-0000-4000-8000-000000000001';

/** Reads a file of one row, whose header is the keys of `cells`. */
async function readRow(cells) {
  const { entries, skippedRows } = await readCustomers(
    Papa.unparse([{ name: 'Ava', city: 'Reno', ...cells }]),
  );
  return entries[0] ?? skippedRows[0];
}

describe('a cell', () => {
  it.each([
    ['name', ' Ava\u00A0\n Chen\u200E', 'Ava Chen'],
    ['name', 'Jose\u0301', 'José'],
    ['name', 'Ava Chen\0\0', 'Ava Chen'],
    ['name', 'Na', 'Na'],
    ['name', 'JOÃO', 'JOÃO'],
    ['name', 'LUKÁŠ’s Café™', 'LUKÁŠ’s Café™'],
    ['name', '“IRMÃ” Åsa Öğüt', '“IRMÃ” Åsa Öğüt'],
    ['phone', '+44 20 7946 0958', '+442079460958'],
    ['phone', '="2025550101"', '+12025550101'],
    ['phone', '2025550101.0', '+12025550101'],
    ['phone', '2.025550101E+09', '+12025550101'],
    ['phone', '555-01', '555-01'],
    ['phone', 'ask her sister', 'ask her sister'],
    ['phone', '000-000-0000', null],
    ['phone', 'N/A', null],
    ['phone', 'Yes', null],
    ['phone', '#ERROR!', null],
    ['email', 'none', null],
    ['email', 'walkin@mail.example', null],
    ['email', 'noemail@mail.example', null],
    ['email', 'ava@mail.example; chen@mail.example', 'ava@mail.example'],
    ['email', 'Ava Chen <ava@mail.example>', 'ava@mail.example'],
    ['email', 'mailto:ava@mail.example', 'ava@mail.example'],
    ['notes', '---', ''],
    ['notes', "'=1+1", '=1+1'],
    ['notes', "'90s cut", "'90s cut"],
    ['blocked', 'TRUE', true],
    ['blocked', 'Sí', true],
    ['blocked', 'no', false],
  ])('of %s that holds %j gives %j', async (field, text, expectedValue) => {
    expect(await readRow({ [field]: text })).toMatchObject({
      [field]: expectedValue,
    });
  });

  it.each([
    ['name', 'Jos\uFFFD'],
    ['name', 'JosÃ©'],
    ['name', 'Ã‰mile'],
    ['name', 'MichaÅ‚'],
    ['name', 'ÐžÐ»ÑŒÐ³Ð°'],
    ['name', 'çŽ‹'],
    ['name', 'Jos√©'],
    ['name', '?ukasz'],
    ['name', '====='],
    ['phone', '2.02556E+09'],
    ['phone', '4,47701E+11'],
    ['phone', '-857'],
    ['phone', '#####'],
    ['email', 'ava at mail.example'],
    ['email', 'ava@mail.co,uk'],
    ['blocked', 'maybe'],
  ])('of %s that holds %j skips its row', async (field, value) => {
    expect(await readRow({ [field]: value })).toMatchObject({
      rowNumber: 2,
      code: 'invalid_value',
      field,
      value,
    });
  });

  it.each([
    ['name', 80],
    ['phone', 32],
    ['notes', 2000],
  ])('of %s holds up to %i characters', async (field, maxLength) => {
    const text = '💇'.repeat(maxLength);

    expect(await readRow({ [field]: text })).toMatchObject({ [field]: text });
    expect(await readRow({ [field]: `a${text}` })).toMatchObject({
      code: 'value_too_long',
      field,
    });
  });

  it('of phone adds itself to the notes if its number drops words', async () => {
    expect(
      await readRow({ phone: '202 555 0101 (mum)', notes: 'Tea' }),
    ).toMatchObject({
      phone: '+12025550101',
      notes: 'Tea\n202 555 0101 (mum)',
    });
  });

  it('is reported by its start, in whole characters', async () => {
    const { value } = await readRow({ name: `a${'💇'.repeat(5000)}` });

    expect(value).toBe(`a${'💇'.repeat(39)}`);
  });
});

describe('a name', () => {
  it('is joined from the parts that a row has', async () => {
    const names = await readNames(
      'Last name,Middle name,First name\nChen,Mei,Ava\nPark,,\n,,Leo',
    );

    expect(names).toEqual(['Ava Mei Chen', 'Park', 'Leo']);
  });

  it('is the full name where a part is empty', async () => {
    expect(
      await readNames('First name,Last name,Full name\nAva,,Ava Chen'),
    ).toEqual(['Ava Chen']);
  });

  it('is required', async () => {
    expect(await readRow({ name: '-' })).toMatchObject({
      code: 'missing_value',
      field: 'name',
    });
  });
});

describe('a row with a Dayline ID', () => {
  it.each([
    ['name', 'Name'],
    ['name', 'Total'],
    ['name', 'N/A'],
    ['name', 'JosÃ©  Two Spaces'],
    ['phone', '202 555 0101'],
    ['phone', '000'],
    ['email', 'none@mail.example'],
    ['notes', '---'],
    ['notes', 'first\r\nsecond'],
  ])('keeps the %s %j', async (field, text) => {
    const entry = await readRow({ [field]: text, 'Dayline ID': EXPORTED_ID });

    expect(entry).toMatchObject({ [field]: text, exportedId: EXPORTED_ID });
  });

  it('keeps notes that a merge made longer than a paragraph', async () => {
    const notes = 'a'.repeat(4000);

    expect(await readRow({ notes, 'Dayline ID': EXPORTED_ID })).toMatchObject({
      notes,
    });
  });
});
