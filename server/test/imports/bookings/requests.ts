import Papa from 'papaparse';
import { readBody, readItems } from '../../client';
import { TOMORROW } from '../../time';
import { postImport } from '../files';

const DEFAULT_ROW = {
  date: TOMORROW,
  time: '10:00',
  name: 'Ava Chen',
  phone: '',
  email: '',
  service: 'Haircut',
  staff: '',
  partySize: '',
  status: '',
  note: '',
};

/** Each of `rows` books Ava Chen for a haircut with Anyone at 10:00 tomorrow, unless it says otherwise. The first is row 2. */
export function postRows(shop, rows, fields) {
  const csv = Papa.unparse(rows.map((row) => ({ ...DEFAULT_ROW, ...row })));
  return postImport(shop.owner, 'bookings', csv, fields);
}

export function importRows(shop, rows, fields) {
  return readBody(postRows(shop, rows, fields));
}

export function importFile(shop, content, fields) {
  return readBody(postImport(shop.owner, 'bookings', content, fields));
}

/** Earliest first. */
export function listBookings(shop) {
  return readItems(shop.owner.get('/bookings'));
}

export async function listBookingValues(shop, field) {
  const bookings = await listBookings(shop);
  return bookings.map((booking) => booking[field]);
}
