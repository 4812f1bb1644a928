import { screen } from '@testing-library/react-native';
import { createOpenShop } from '../create-shop';
import { openStaffEditor } from './open-staff-profile';
import { pressControl } from '../render-app';

/** Maya, Theo and Imani all cut hair, and Nora is booked with Theo at 10:00 today. */
export function createCoverShop(serviceFields) {
  const shop = createOpenShop(serviceFields);
  const [maya] = shop.staff;
  const theo = shop.addStaffMember({ displayName: 'Theo' });
  const imani = shop.addStaffMember({ displayName: 'Imani' });
  shop.services[0].staffIds.push(theo.id, imani.id);

  function addBooking(staffMember, time, fields) {
    const startAt = `2027-06-07T${time}:00-04:00`;
    return shop.addBooking({ startAt, staffId: staffMember.id, ...fields });
  }

  const booking = addBooking(theo, '10:00', {
    customerEmail: 'nora@example.com',
  });
  return { shop, maya, theo, imani, booking, addBooking };
}

/** Opens Cover for Theo today, and waits for the proposal. */
export async function openCover(shop) {
  const app = await openStaffEditor(shop, /Theo/);
  await pressControl('Cover an absence');
  await screen.findByTestId('booking-list');
  return app;
}
