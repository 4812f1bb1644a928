import { describe, expect, it } from 'vitest';
import { signIn } from '../../../test/fixtures/accounts';
import { createBooking, getBooking } from '../../../test/fixtures/bookings';
import { readItems } from '../../../test/client';
import {
  importRows,
  listBookings,
} from '../../../test/imports/bookings/requests';
import {
  CUSTOMER_EMAIL,
  enablePush,
  listAddresses,
  listJobs,
  registerDevice,
  runJobsAt,
} from '../../../test/fixtures/notifications';
import { addMember, createShop } from '../../../test/fixtures/shops';
import { listReceivedData, openSocket } from '../../../test/socket';
import { TODAY, toInstant } from '../../../test/time';

describe('an imported booking', () => {
  it('equals one that the team enters', async () => {
    const shop = await createShop({ capacity: 4, bufferMin: 10 });
    const entered = await createBooking(shop, {
      customerEmail: CUSTOMER_EMAIL,
      partySize: 2,
    });
    const row = { email: CUSTOMER_EMAIL, partySize: 2 };

    await importRows(shop, [row, row]);

    const { id } = (await listBookings(shop)).find(
      (booking) => booking.id !== entered.id,
    );
    expect(await getBooking(shop, id)).toEqual({
      ...entered,
      id,
      conversationId: expect.any(String),
      events: [{ ...entered.events[0], id: expect.any(String), bookingId: id }],
    });
  });

  it("keeps its row's duration and price", async () => {
    const shop = await createShop({ capacity: 2 });

    await importRows(shop, [{ duration: '75', price: '55.50', partySize: 2 }]);

    expect(await listBookings(shop)).toMatchObject([
      { endAt: toInstant('11:15'), priceMinor: 5550 },
    ]);
  });

  it('is visible to whoever signs in with its email address', async () => {
    const shop = await createShop();

    await importRows(shop, [{ email: CUSTOMER_EMAIL.toUpperCase() }]);

    const customer = await signIn(CUSTOMER_EMAIL);
    expect(await readItems(customer.get('/customer/bookings'))).toHaveLength(1);
  });

  it("takes its profile's phone number, but not its email address or account", async () => {
    const shop = await createShop();
    const { customerProfileId } = await createBooking(shop, {
      customerPhone: '202 555 0101',
      customerEmail: CUSTOMER_EMAIL,
    });

    await importRows(shop, [{ time: '09:00' }]);

    const [booking] = await listBookings(shop);
    expect(booking).toMatchObject({
      customerProfileId,
      customerPhone: '+12025550101',
      customerEmail: null,
      customerId: null,
      conversationId: null,
    });
  });

  it('is reported if its email address matches a profile with another name', async () => {
    const shop = await createShop();
    await createBooking(shop, { customerEmail: CUSTOMER_EMAIL });

    const result = await importRows(shop, [
      { time: '09:00', name: 'Tom Chen', email: CUSTOMER_EMAIL },
    ]);

    expect(result.nameMismatches).toEqual([
      { rowNumber: 2, name: 'Tom Chen', profileName: 'Ava Chen' },
    ]);
  });

  it('queues no email or push about its creation', async () => {
    const shop = await createShop();
    await enablePush();
    await registerDevice(await addMember(shop, 'staff'), 'device-token');

    const result = await importRows(shop, [
      { date: TODAY, staff: 'Noor', email: CUSTOMER_EMAIL },
    ]);

    expect(result.createdCount).toBe(1);
    expect(await listJobs()).toEqual([]);
  });

  it('gets its reminder 24 hours before its start', async () => {
    await importRows(await createShop(), [{ email: CUSTOMER_EMAIL }]);

    expect(await runJobsAt(toInstant('09:00', TODAY))).toEqual([]);
    expect(listAddresses(await runJobsAt(toInstant('10:00', TODAY)))).toEqual([
      CUSTOMER_EMAIL,
    ]);
  });

  it('reaches the socket of its staff member in one event for all rows', async () => {
    const shop = await createShop();
    const socket = await openSocket(await addMember(shop, 'staff'));
    await socket.waitForPong();
    const rows = ['09:00', '10:00', '11:00'].map((time) => ({
      time,
      staff: 'Noor',
    }));

    await importRows(shop, [...rows, { name: 'Ben Ito' }]);

    expect(await listReceivedData(socket, 'booking.updated')).toHaveLength(1);
  });
});
