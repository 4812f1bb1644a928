import { screen } from '@testing-library/react-native';
import { fillField, openShop, pressControl } from '../render-app';

const SLOT_NAME = /^\d+:\d\d/;

/** Opens New booking from Today. */
export async function openNewBooking(shop) {
  const app = await openShop(shop);
  await pressControl('New booking');
  return app;
}

/** Returns the accessible name of each slot on screen, with plain spaces. */
export function getSlotNames() {
  return screen
    .queryAllByRole('radio', { name: SLOT_NAME })
    .map((slot) => slot.props.accessibilityLabel.replace(/\s/g, ' '));
}

/** Picks a slot and names the customer, leaving the form ready to save. */
export async function fillBooking(slotName, customerName = 'June Alvarez') {
  await pressControl(slotName, 'radio');
  await pressControl('Continue');
  await fillField('Customer name', customerName);
}

export function findBookingDetail() {
  return screen.findByRole('heading', { name: 'Booking' });
}
