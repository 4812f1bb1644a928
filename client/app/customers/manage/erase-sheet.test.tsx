import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openCachedShop, readStorage } from '@/test/offline';
import { findBookingRow } from '@/test/screens/open-bookings';
import {
  addVisit,
  findCustomerRow,
  navigateToProfile,
  pressProfileAction,
} from '@/test/screens/open-customers';
import {
  addConversation,
  findConversationRow,
} from '@/test/screens/open-messages';
import { fillField, openTab, pressControl } from '@/test/render-app';

const LIST_ROUTES = ['bookings', 'conversations', 'customers'].map(
  (name) => `GET /shops/:id/${name}`,
);

/** Nora has a cancelled booking on a stored day. She and Leo have each sent a message. */
async function openShopWithCustomers() {
  const shop = createOpenShop();
  const nora = shop.addCustomer({
    email: 'nora@mail.example',
    notes: 'Sensitive scalp',
  });
  const booking = addVisit(shop, nora, '2027-06-10', {
    status: 'cancelled_by_customer',
  });
  shop.getConversation(booking).addMessage({ text: 'Sorry to cancel' });
  addConversation(shop, {
    customerName: 'Leo Park',
    customerEmail: 'leo@mail.example',
  }).addMessage({ text: 'On my way!' });
  await openCachedShop(shop);
  return { shop, nora };
}

async function openEraseSheet() {
  await navigateToProfile();
  await pressProfileAction('Erase customer');
}

async function eraseWithoutRefetch({ server }) {
  await openEraseSheet();
  await screen.findByText('Erase for good');
  for (const route of LIST_ROUTES) server.pauseRoute(route);
  await pressControl('Erase for good');
  await findCustomerRow('Leo Park');
}

async function navigateToThread(customerName) {
  await openTab('Messages');
  await userEvent.press(await findConversationRow(customerName));
}

function waitForErasedStorage() {
  return waitFor(async () =>
    expect(await readStorage()).not.toMatch(/nora|Sensitive scalp/i),
  );
}

it('asks to cancel upcoming bookings first', async () => {
  const { shop, nora } = await openShopWithCustomers();
  addVisit(shop, nora, '2027-07-01', { status: 'confirmed' });

  await openEraseSheet();

  expect(
    await screen.findByText('This customer is still booked'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Erase for good')).toBeNull();
});

describe('before anything refetches', () => {
  it('drops the customer from the list', async () => {
    const { shop, nora } = await openShopWithCustomers();

    await eraseWithoutRefetch(shop);

    expect(screen.queryByText(nora.name)).toBeNull();
  });

  it('erases the offline copy of their details', async () => {
    const { shop, nora } = await openShopWithCustomers();
    expect(await readStorage()).toContain(nora.notes);

    await eraseWithoutRefetch(shop);

    await waitForErasedStorage();
  });

  it('erases their conversation from Messages', async () => {
    const { shop } = await openShopWithCustomers();
    await openTab('Messages');
    await screen.findByText('Sorry to cancel');

    await eraseWithoutRefetch(shop);
    await openTab('Messages');

    expect(screen.queryByText('Sorry to cancel')).toBeNull();
  });
});

it('closes the booking that the profile was opened from', async () => {
  const { nora } = await openShopWithCustomers();
  await openTab('Bookings');
  await userEvent.press(await findBookingRow(nora.name));
  await pressControl(/View profile/);
  await pressProfileAction('Erase customer');

  await pressControl('Erase for good');

  expect(await findBookingRow('Anonymous')).toBeOnTheScreen();
});

it('erases the offline copy when the response is lost', async () => {
  const { shop } = await openShopWithCustomers();
  await openEraseSheet();
  shop.server.loseNextResponse('DELETE /shops/:id/customers/:id');

  await pressControl('Erase for good');

  await waitForErasedStorage();
});

it('keeps a draft to another customer', async () => {
  await openShopWithCustomers();
  await navigateToThread('Leo Park');
  await fillField('Message', 'See you at');
  await pressControl('Back');

  await openEraseSheet();
  await pressControl('Erase for good');
  await navigateToThread('Leo Park');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    'See you at',
  );
});
