import type { BookingCustomer } from '@dayline/core';
import type { Page } from '@playwright/test';
import type { ShopAccount } from '../shops';

export const CLASS_ATTENDEES: BookingCustomer[] = [
  { customerName: 'Tessa Moore', customerEmail: 'tessa@example.com' },
  { customerName: 'Yuki Tanaka', customerEmail: 'yuki@example.com' },
  { customerName: 'Zara Okafor', customerPhone: '+14155550142' },
  { customerName: 'Ines Duarte' },
];

/** Books `attendees` into the seed's Braiding class today, by default that of its timetable. */
export async function bookClass(
  { api, shopId }: ShopAccount,
  attendees: BookingCustomer[],
  time = '11:00',
): Promise<void> {
  const { items: services } = await api.listServices(shopId);
  const service = services.find(({ startTimes }) => startTimes.length > 0);
  if (!service) throw new Error('The seed has no service with startTimes');
  for (const attendee of attendees) {
    await api.createBooking(shopId, {
      ...attendee,
      serviceId: service.id,
      startAt: `2027-01-08T${time}:00-08:00`,
      overrideWindow: true,
      overrideHours: true,
    });
  }
}

/** Opens the first class on Today's timeline that has `bookedCount` seats booked. */
export async function openClass(
  page: Page,
  bookedCount: number,
): Promise<void> {
  await page
    .getByTestId('timeline')
    .getByRole('button', {
      name: new RegExp(`, ${bookedCount} of \\d+ booked`),
    })
    .first()
    .click();
  await page.getByRole('button', { name: 'Add a person' }).waitFor();
}
