import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import {
  readCustomers,
  readFileProblem,
} from '../../../test/imports/customers';
import {
  createWorkbook,
  createXlsx,
  EXPECTED_CUSTOMERS,
  extendXlsxSample,
  readSample,
} from '../../../test/imports/files';

function createRowXml(columnName, rowNumber) {
  return `<row r="${rowNumber}"><c r="${columnName}${rowNumber}"><v>1</v></c></row>`;
}

describe('a workbook', () => {
  it('gives numbers, booleans, dates and times as text', async () => {
    const file = await createXlsx([
      [
        447700900123,
        45 * 1.1,
        { value: 2025550101, format: 'dd/mm/yyyy' },
        true,
        new Date('2027-03-04T00:00:00Z'),
        new Date('2027-03-04T09:29:59.999Z'),
        { value: 0.75, format: 'hh:mm' },
      ],
    ]);

    const { columns } = await readCustomers(file);

    expect(columns.flatMap(({ examples }) => examples)).toEqual([
      '447700900123',
      '49.5',
      '#####',
      'true',
      '2027-03-04',
      '2027-03-04 9:30',
      '18:00',
    ]);
  });

  it('is read from the sheet with the most fields, and names the others that have rows', async () => {
    const file = await createWorkbook({
      Cover: [['Name', 'Studio Mia']],
      Clients: [
        ['Name', 'Phone'],
        ['Ava', 2025550101],
      ],
      Sheet3: [[null]],
    });

    expect(await readCustomers(file)).toMatchObject({
      entries: [{ name: 'Ava', phone: '+12025550101' }],
      ignoredSheetNames: ['Cover'],
    });
  });

  it('may have formatted empty rows past the row limit', async () => {
    const file = extendXlsxSample('<row r="99999"><c r="Z99999" s="0"/></row>');

    const { entries } = await readCustomers(file);

    expect(entries).toMatchObject(EXPECTED_CUSTOMERS);
  });

  it('that is cut short is refused as damaged', async () => {
    const file = readSample('vagaro.xlsx').subarray(0, 3000);

    expect(await readFileProblem(file)).toEqual({ code: 'damaged' });
  });

  it('with far too many rows is refused before it is parsed', async () => {
    const rowsXml = Array.from({ length: 51_000 }, (_, index) =>
      createRowXml('A', 9 + index),
    );
    const file = extendXlsxSample(`<malformed>${rowsXml.join('')}`);

    expect(await readFileProblem(file)).toEqual({ code: 'too_many_rows' });
  });

  it("with a value in the sheet's last cell is refused", async () => {
    const file = extendXlsxSample(createRowXml('XFD', 1_048_576));

    expect(await readFileProblem(file)).toEqual({ code: 'too_many_cells' });
  });

  it('whose shared text adds up to over 48 MB is refused', async () => {
    const file = await createXlsx(new Array(1700).fill(['a'.repeat(30_000)]));

    expect(await readFileProblem(file)).toEqual({ code: 'too_many_cells' });
  });

  it('that declares over 100 MB of content is refused', async () => {
    const entries = { 'xl/workbook.xml': strToU8('<workbook/>') };
    const file = Buffer.from(zipSync(entries, { level: 0 }));
    const inflatedSizeOffset = file.indexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(100 * 1024 * 1024 + 1, inflatedSizeOffset);

    expect(await readFileProblem(file)).toEqual({ code: 'too_many_cells' });
  });
});

it('refuses another ZIP archive, such as a Numbers document, as another format', async () => {
  const file = zipSync({ 'Index/Document.iwa': strToU8('Name') });

  expect(await readFileProblem(file)).toEqual({ code: 'unsupported_format' });
});
