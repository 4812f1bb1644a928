import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { JPEG_FILE } from '../../../test/fixtures/images';
import {
  readCustomers,
  readFileProblem,
  readNames,
} from '../../../test/imports/customers';
import {
  CSV_SAMPLE_NAMES,
  EXPECTED_CUSTOMERS,
  readSample,
} from '../../../test/imports/files';

describe('every sample', () => {
  /** Returns the header and the rows below it. */
  function parseSample(fileName) {
    const { data } = Papa.parse(readSample(fileName).toString(), {
      skipEmptyLines: 'greedy',
    });
    return data.slice(-1 - EXPECTED_CUSTOMERS.length);
  }

  function writeWithHeader([header, ...rows], changeCell) {
    return Papa.unparse([header.map(changeCell), ...rows]);
  }

  function writeUtf16(rows) {
    return Buffer.from(`\uFEFF${Papa.unparse(rows)}`, 'utf16le');
  }

  const writerByVariant = {
    semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
    tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
    'vertical bars': (rows) => Papa.unparse(rows, { delimiter: '|' }),
    'a sep= line': (rows) =>
      `sep=;\r\n${Papa.unparse(rows, { delimiter: ';' })}`,
    'spaces around quoted cells': (rows) =>
      Papa.unparse(rows, { delimiter: ' , ', quotes: true }),
    'an upper-case header': (rows) =>
      writeWithHeader(rows, (cell) => cell.toUpperCase()),
    'a lower-case header with no spaces': (rows) =>
      writeWithHeader(rows, (cell) => cell.toLowerCase().replaceAll(' ', '')),
    'LF line ends': (rows) => Papa.unparse(rows, { newline: '\n' }),
    'CR line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
    'CRLF inside a cell': (rows) =>
      Papa.unparse(rows).replace(/\r?\n/g, '\r\n'),
    'mixed line ends': (rows) =>
      `${Papa.unparse(rows.slice(0, 4))}\n${Papa.unparse(rows.slice(4))}`,
    'a UTF-8 byte-order mark': (rows) =>
      `\uFEFF${Papa.unparse(rows, { quotes: true })}`,
    'UTF-16LE': writeUtf16,
    'UTF-16BE': (rows) => writeUtf16(rows).swap16(),
    'empty rows': (rows) =>
      Papa.unparse(rows.flatMap((row) => [[''], ['', ' ', ''], row])),
    'reversed columns': (rows) =>
      Papa.unparse(rows.map((row) => row.reverse())),
    'a title that holds other delimiters': (rows) =>
      `Clients; all; by name\r\nPhone:,202 555 0100\r\n${Papa.unparse(rows)}`,
  };

  it.each(Object.entries(writerByVariant))(
    'is read the same with %s',
    async (_, writeVariant) => {
      for (const fileName of CSV_SAMPLE_NAMES) {
        const result = await readCustomers(writeVariant(parseSample(fileName)));

        expect(result, fileName).toMatchObject({
          entries: EXPECTED_CUSTOMERS,
          skippedRows: [],
        });
      }
    },
  );
});

describe('the delimiter', () => {
  it('is that of the header, although every row has more commas', async () => {
    const names = await readNames(
      'Name;Notes\nChen, Ava;cut, dry\nPark, Leo;trim, shave',
    );

    expect(names).toEqual(['Chen, Ava', 'Park, Leo']);
  });

  it('is not a comma in a list of one column', async () => {
    expect(await readNames('Name\nChen, Ava\nPark, Leo')).toEqual([
      'Chen, Ava',
      'Park, Leo',
    ]);
  });

  it('splits a header whose whole line reads like an alias', async () => {
    expect(await readNames('Name,Address\nAva,12 Orchard Street')).toEqual([
      'Ava',
    ]);
  });
});

describe('a row number', () => {
  it.each([
    ['counts empty rows', 'Name\n\n\nLeo', 4],
    ['counts a cell of several lines once', 'Name,Notes\nAva,"a\nb"\nLeo,', 3],
    ['leaves out a sep= line', 'sep=;\nName\nLeo', 2],
    [
      'runs on across batches',
      `Name,Notes\n${'Ava,"a\nb"\n'.repeat(2500)}Leo,`,
      2502,
    ],
    [
      'runs on where a batch ends inside a quoted cell',
      `Name,Notes\n${`Ava,"${'a,\n'.repeat(500)}"\r\n`.repeat(400)}Leo,`,
      402,
    ],
    [
      'runs on where a batch starts with a byte-order mark',
      `Name\n${'\uFEFFAva\n'.repeat(2500)}Leo`,
      2502,
    ],
  ])('%s', async (_, text, rowNumber) => {
    const { entries } = await readCustomers(text);

    expect(entries.at(-1)).toMatchObject({ name: 'Leo', rowNumber });
  });
});

describe('a quote', () => {
  it('keeps the spaces around it inside a quoted cell', async () => {
    const { entries } = await readCustomers(
      'Name,Notes\nAva,"Says, ""short"" , often"',
    );

    expect(entries[0].notes).toBe('Says, "short" , often');
  });

  it.each([
    ['the end of the file', 'Name,Notes\nAva,\nLeo,"tall\nMia,'],
    ['a later quoted cell', 'Name,Notes\nAva,\nLeo,"tall\nMia,"short"\n'],
  ])('that stays open until %s is refused with its row', async (_, text) => {
    expect(await readFileProblem(text)).toEqual({
      code: 'unclosed_quote',
      rowNumber: 3,
    });
  });
});

describe('a file', () => {
  it.each([
    ['no bytes', ''],
    ['only empty rows', '\uFEFF\r\n , ,\r\n'],
  ])('with %s is refused as empty', async (_, content) => {
    expect(await readFileProblem(content)).toEqual({ code: 'empty' });
  });

  it.each([
    ['XLS', Buffer.from('d0cf11e0a1b11ae100000000', 'hex')],
    ['HTML', '<html><table><tr><td>Name</td></tr></table></html>'],
    ['PDF', '%PDF-1.7\nName\n'],
    ['JPEG', JPEG_FILE],
    ['vCard', 'BEGIN:VCARD\nFN:Ava Chen\nEND:VCARD'],
    ['JSON', '[{ "name": "Ava" }]'],
    ['UTF-16 with no byte-order mark', Buffer.from('Name\nAva', 'utf16le')],
  ])('in %s is refused as another format', async (_, content) => {
    expect(await readFileProblem(content)).toEqual({
      code: 'unsupported_format',
    });
  });

  it('with a row that is longer than a batch is refused at that row', async () => {
    expect(await readFileProblem(`Name\n${'a'.repeat(300_000)}`)).toEqual({
      code: 'too_many_cells',
      rowNumber: 2,
    });
  });

  it('in valid UTF-8 may hold U+FFFD', async () => {
    expect(await readNames('Name,City\nAva,K\uFFFDln')).toEqual(['Ava']);
  });
});
