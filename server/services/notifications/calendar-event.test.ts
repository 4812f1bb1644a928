import { expect, it } from 'vitest';
import {
  cancelBooking,
  createBooking,
  createPendingBooking,
} from '../../test/fixtures/bookings';
import { parseCalendarEvent } from '../../test/calendar';
import { readBody } from '../../test/client';
import { createShop } from '../../test/fixtures/shops';
import { dependencies } from '../../test/test-server';
import { toInstant } from '../../test/time';
import { renderCalendarEvent } from './calendar-event';

async function getEvent(booking) {
  return parseCalendarEvent(
    await renderCalendarEvent(dependencies, booking.id),
  );
}

it('spans the booking without its buffer', async () => {
  const booking = await createBooking(await createShop({ bufferMin: 15 }));

  expect(await getEvent(booking)).toMatchObject({
    dtstart: toInstant('10:00'),
    dtend: toInstant('11:00'),
  });
});

it('has the address of MAIL_FROM as its organizer', async () => {
  const event = await getEvent(await createBooking(await createShop()));

  expect(event.organizer).toBe('mailto:hello@dayline.example');
});

it('marks a request as tentative', async () => {
  const event = await getEvent(await createPendingBooking(await createShop()));

  expect(event.status).toBe('TENTATIVE');
});

it('keeps its SEQUENCE when another booking changes', async () => {
  const shop = await createShop({ capacity: 2 });
  const booking = await createBooking(shop);
  const { sequence } = await getEvent(booking);

  await cancelBooking(shop, await createBooking(shop));

  expect(await getEvent(booking)).toMatchObject({ sequence });
});

it('keeps separators, quotes and line breaks as text', async () => {
  const shop = await createShop();
  const name = `<b>"Mia";\\n, ${'💇'.repeat(30)}`;
  const addressText = '12 Orchard Street\r\nEND:VEVENT\nBEGIN:VEVENT';
  await readBody(shop.owner.patch('', { name, addressText }));

  expect(await getEvent(await createBooking(shop))).toMatchObject({
    summary: `Haircut at ${name}`,
    location: '12 Orchard Street END:VEVENT BEGIN:VEVENT',
  });
});
