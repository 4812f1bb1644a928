import { screen, userEvent, within } from '@testing-library/react-native';
import {
  openShop,
  openTab,
  pressControl,
  pressMenuAction,
} from '../render-app';

/** Adds a booking of `customer` at 10:00 AM on `date`, by default a completed one. */
export function addVisit(shop, customer, date, fields = {}) {
  return shop.addBooking({
    startAt: `${date}T10:00:00-04:00`,
    status: 'completed',
    customerProfileId: customer.id,
    customerName: customer.name,
    customerEmail: customer.email,
    ...fields,
  });
}

export async function openCustomers(shop) {
  const app = await openShop(shop);
  await openTab('Customers');
  return app;
}

export async function findCustomerRow(name) {
  const list = await screen.findByTestId('customer-list');
  return within(list).findByLabelText(new RegExp(`^${name},`));
}

/** Starts on any tab, and waits until the profile has loaded. */
export async function navigateToProfile(name = 'Nora Whitfield') {
  await openTab('Customers');
  await userEvent.press(await findCustomerRow(name));
  await screen.findByText('Team notes');
}

export async function openProfile(shop, name?) {
  const app = await openShop(shop);
  await navigateToProfile(name);
  return app;
}

export async function pressProfileAction(label) {
  await pressControl('More actions');
  await pressMenuAction(label);
}
