/** Reads only unquoted CSV. A header is detected if it equals a field, and a date is like 7/8/2027. */
import {
  BOOKING_IMPORT_FIELDS,
  findMatchingContact,
  importBookingsSchema,
  importCustomersSchema,
  parseRequest,
} from '@dayline/core';

export const importRoutes = {
  'POST /shops/:id/imports/customers': async ({ shop, body }) => {
    const request = parseRequest(importCustomersSchema, body);
    const { result, rows } = await readFile(body.file, request);
    for (const { rowNumber, name, email = null } of rows) {
      const contact = { name, email, phone: null, notes: '' };
      const profile = findMatchingContact(shop.customers, contact);
      if (profile && profile.name !== name) {
        result.nameMismatches.push({
          rowNumber,
          name,
          profileName: profile.name,
        });
      }
      if (!profile && !request.dryRun) shop.addCustomer(contact);
      result[profile ? 'unchangedCount' : 'createdCount'] += 1;
      result.previewRows.push({ rowNumber, ...contact });
    }
    return result;
  },

  'POST /shops/:id/imports/bookings': async ({ shop, body }) => {
    const request = parseRequest(importBookingsSchema, body);
    const { result, rows } = await readFile(body.file, request);
    if (!request.dateOrder) {
      const [{ rowNumber, date: text }] = rows;
      const dayFirst = parseDate(text, 'day_first');
      const monthFirst = parseDate(text, 'month_first');
      return {
        ...result,
        ambiguousDate: { rowNumber, text, dayFirst, monthFirst },
      };
    }
    for (const { rowNumber, name: customerName, date, time } of rows) {
      // New York's summer time.
      const localStart = `${parseDate(date, request.dateOrder)}T${time}-04:00`;
      const startAt = new Date(localStart).toISOString();
      if (!request.dryRun) shop.addBooking({ startAt, customerName });
      result.createdCount += 1;
      result.previewRows.push({
        rowNumber,
        customerName,
        startAt,
        serviceName: shop.services[0].name,
        staffName: shop.staff[0].displayName,
      });
    }
    return { ...result, ambiguousDate: null };
  },
};

/** Returns the valid rows, and a result that skips the others. */
async function readFile(file, { headerRowNumber = 1, columns: mapping }) {
  const lines = (await file.text()).split('\n').map((line) => line.split(','));
  const headers = lines[headerRowNumber - 1] ?? lines[0].map(() => '');
  const dataLines = lines.slice(headerRowNumber);
  const columns = headers.map((header, index) => ({
    index,
    header,
    field: mapping ? mapping[index].field : findField(header),
    examples: dataLines
      .slice(0, 3)
      .map((cells) => cells[index])
      .filter(Boolean),
  }));
  const hasName = columns.some(({ field }) => field === 'name');
  const rows = (hasName ? dataLines : []).map((cells, lineIndex) => ({
    rowNumber: headerRowNumber + lineIndex + 1,
    ...Object.fromEntries(
      columns.map(({ index, field }) => [field, cells[index] || null]),
    ),
  }));
  const skippedRows = rows
    .filter((row) => findFault(row))
    .map((row) => ({
      rowNumber: row.rowNumber,
      name: row.name,
      ...findFault(row),
    }));
  return {
    rows: rows.filter((row) => !findFault(row)),
    result: {
      columns,
      headerRowNumber,
      missingFields: hasName ? [] : ['name'],
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 0,
      skippedRows,
      nameMismatches: [],
      previewRows: [],
    },
  };
}

function findFault({ name, email }) {
  if (!name) return { code: 'missing_value', field: 'name', value: null };
  return email?.endsWith('@')
    ? { code: 'invalid_value', field: 'email', value: email }
    : null;
}

function findField(header) {
  return (
    BOOKING_IMPORT_FIELDS.find((field) => field === header.toLowerCase()) ??
    null
  );
}

function parseDate(text, dateOrder) {
  const [first, second, year] = text
    .split('/')
    .map((part) => part.padStart(2, '0'));
  return dateOrder === 'day_first'
    ? `${year}-${second}-${first}`
    : `${year}-${first}-${second}`;
}
