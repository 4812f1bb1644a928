import { BOOKING_IMPORT_FIELDS, CUSTOMER_IMPORT_FIELDS } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import { readCustomers, readNames } from '../../test/imports/customers';
import { readTable } from './table';

async function readFields(text, fields = CUSTOMER_IMPORT_FIELDS) {
  const { layout } = await readTable(
    Buffer.from(text),
    {},
    { fields, requiredFields: [] },
  );
  return layout.columns.map(({ field }) => field);
}

describe('the header row', () => {
  it.each([
    [
      'follows a block of labelled values',
      'Name:,Studio Mia\n\nName,Phone\nAva,',
      3,
    ],
    [
      'has unknown words above phone numbers',
      'Regulars\nWho,Reach\nAva,202 555 0101',
      2,
    ],
    ['is missing', 'Ava Chen,202 555 0101\nLeo Park,', 0],
    [
      'is not a first row that lacks a phone number',
      'Ava,Chen,\nLeo,Park,202 555 0101',
      0,
    ],
    ['is not a row whose surname is an alias', 'Ava,Chen\nSam,Barber', 0],
    [
      'is not a row of data with labels in it',
      'Ava,Mobile,202 555 0101,Email',
      0,
    ],
  ])('%s', async (_, text, headerRowNumber) => {
    expect(await readCustomers(text)).toMatchObject({ headerRowNumber });
  });

  it.each([
    [0, ['Regulars', 'Ava']],
    [1, ['Ava']],
  ])('is row %i where the request says so', async (headerRowNumber, names) => {
    const request = { headerRowNumber, columns: [{ index: 0, field: 'name' }] };

    expect(await readNames('Regulars\nAva', request)).toEqual(names);
  });
});

describe('the detected columns', () => {
  it.each([
    "Client's first name,customer_last_name,Cell No.,Email Address (optional),Comments",
    'Vorname,Name,Handy,E-Mail-Adresse,Bemerkungen',
    'Prénom,Nom,Téléphone,Courriel,Remarques',
    'Nombre,Apellidos,Teléfono,Correo electrónico,Observaciones',
    'Nome,Cognome,Cellulare,Posta elettronica,Note',
    'Nome,Apelido,Telemóvel,E-mail,Observações',
    'Voornaam,Achternaam,Telefoonnummer,E-mailadres,Opmerkingen',
    'Imię,Nazwisko,Telefon,Adres e-mail,Uwagi',
  ])('of %s are the contact fields', async (header) => {
    expect(await readFields(header)).toEqual([
      'firstName',
      'lastName',
      'phone',
      'email',
      'notes',
    ]);
  });

  it('leave out a header that only contains an alias', async () => {
    const fields = await readFields(
      'Name,Company name,Client number,Client #,Emergency phone,No email,Email status,Block reason',
    );

    expect(fields.filter(Boolean)).toEqual(['name']);
  });

  it('keep Name as the full name where it includes the first name', async () => {
    expect(await readNames('Name,First name\nAva Chen,Ava')).toEqual([
      'Ava Chen',
    ]);
  });

  it.each([
    ['202 555 0101', 'phone'],
    ['Monday', null],
    ['2027-03-04', null],
  ])('make a Day column that holds %s the field %s', async (value, field) => {
    expect(await readFields(`Name,Day\nAva,${value}`)).toEqual(['name', field]);
  });

  it('take the preferred notes column that has values', async () => {
    const fields = await readFields(
      'Name,Remarks,Memo,Notes\nAva,checked,Tea,',
    );

    expect(fields).toEqual(['name', null, 'notes', null]);
  });

  it('of a file with no header follow from its values', async () => {
    const fields = await readFields(
      'Ava Chen,2027-03-04,ava@mail.example,202.555.0101',
    );

    expect(fields).toEqual(['name', null, 'email', 'phone']);
  });

  it('of a list with no header and no contact details lack the name', async () => {
    expect(await readCustomers('Ava Chen\nLeo Park')).toMatchObject({
      columns: [
        { header: '', field: null, examples: ['Ava Chen', 'Leo Park'] },
      ],
      missingFields: ['name'],
      entries: [],
    });
  });

  it('of bookings leave out other dates, times and statuses', async () => {
    const fields = await readFields(
      'Date created,Date,Arrival time,Start,Payment status,Status',
      BOOKING_IMPORT_FIELDS,
    );

    expect(fields).toEqual([null, 'date', null, 'time', null, 'status']);
  });

  it("of bookings leave out two Email columns, as one can be the staff member's", async () => {
    const fields = await readFields(
      'Client,Email,Staff,Email',
      BOOKING_IMPORT_FIELDS,
    );

    expect(fields).toEqual(['name', null, 'staff', null]);
  });

  it('of bookings take the date from a start time that holds it', async () => {
    const fields = await readFields(
      'Start Time,Client\n"March 4, 2027 9:00 am",Ava',
      BOOKING_IMPORT_FIELDS,
    );

    expect(fields).toEqual(['date', 'name']);
  });
});

describe('several phone columns', () => {
  it.each([
    ['Mobile', 'Telephone'],
    ['Phone 1 - Value', 'Phone 2 - Value'],
    ['Cell', 'Night'],
  ])('prefer %s to %s in either order', async (preferred, other) => {
    for (const text of [
      `Name,${preferred},${other}\nAva,2025550101,2025550199`,
      `Name,${other},${preferred}\nAva,2025550199,2025550101`,
    ]) {
      const { entries } = await readCustomers(text);

      expect(entries[0].phone).toBe('+12025550101');
    }
  });
});

describe('a row', () => {
  it('may have fewer cells than the header', async () => {
    expect(await readNames('Name,Phone\nAva')).toEqual(['Ava']);
  });

  it('may end with as many delimiters as most rows', async () => {
    expect(await readNames('Name,Phone\nAva,,,\nLeo,,,')).toEqual([
      'Ava',
      'Leo',
    ]);
  });

  it('is skipped if a stray delimiter pushes out only an empty cell', async () => {
    const { skippedRows } = await readCustomers(
      'Name,Phone,Notes\nLeo,,\nChen, Ava,202 555 0101,\nMia,,',
    );

    expect(skippedRows).toMatchObject([{ rowNumber: 3, code: 'extra_cells' }]);
  });

  it.each([
    ['Chen, Ava,202 555 0101', 'extra_cells'],
    ['NAME,Phone', 'header_or_total'],
    ['Total,12', 'header_or_total'],
    ['Total clients: 12', 'header_or_total'],
    ['Page 1 of 2', 'header_or_total'],
    ['12 customers', 'header_or_total'],
    ['Generated on 4 March', 'header_or_total'],
  ])('that reads "%s" is skipped as %s', async (line, code) => {
    expect(await readCustomers(`Name,Phone\nLeo,\n${line}`)).toMatchObject({
      entries: [{ name: 'Leo' }],
      skippedRows: [{ rowNumber: 3, code, field: null }],
    });
  });

  it('with contact details is no total', async () => {
    expect(await readNames('Name,Phone\nTotal,202 555 0101')).toEqual([
      'Total',
    ]);
  });
});
