import { act, screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { createId } from '@/test/fake-server/ids';
import { addReview } from '@/test/fake-server/routes/page';
import { openCachedShop, relaunchApp } from '@/test/offline';
import { openReviews } from '@/test/screens/open-reviews';
import { openMyProfile } from '@/test/screens/open-staff-profile';
import {
  fillField,
  openShop,
  pressControl,
  renderApp,
} from '@/test/render-app';
import { enterSentCode, requestCode } from '@/test/sign-in';
import { FakePush } from '../../dev/fake-push';

const NOTE = 'Bringing a photo';

/** Adds a booking whose detail shows `NOTE`, and returns the data of a push about it. */
function addTarget(shop, subject = 'booking') {
  const { id, shopId, conversationId } = shop.addBooking({
    startAt: '2027-06-09T10:00:00-04:00',
    customerEmail: 'nora@example.com',
    note: NOTE,
  });
  return { subject, shopId, bookingId: id, conversationId };
}

function addOtherShopTarget({ server }) {
  const otherShop = server.addShop({ name: 'Fern Day Spa' });
  otherShop.addService();
  return addTarget(otherShop);
}

function tapNotification(device, data) {
  return act(async () => device.push.tapNotification(data));
}

async function expectBookingDetail() {
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
}

it('opens the thread of a message', async () => {
  const shop = createOpenShop();
  const target = addTarget(shop, 'message');
  shop.getConversation(shop.bookings[0]).addMessage({ text: 'Running late' });
  const { device } = await openShop(shop);

  await tapNotification(device, target);

  expect(await screen.findByText('Running late')).toBeOnTheScreen();
});

it.each([
  ['manager', 'Reviews'],
  ['staff', 'Booking'],
])('opens a review for the %s role on %s', async (role, name) => {
  const shop = createOpenShop();
  shop.membership.role = role;
  const { device } = await openShop(shop);

  await tapNotification(device, addTarget(shop, 'review'));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('opens the day of a booking that went to a colleague', async () => {
  const shop = createOpenShop();
  const { shopId } = addTarget(shop);
  const { device } = await openShop(shop);

  await tapNotification(device, {
    subject: 'schedule',
    shopId,
    date: '2027-06-09',
  });

  expect(await screen.findByText('Nora Whitfield')).toBeOnTheScreen();
});

it('refetches Reviews when the push of a review arrives', async () => {
  const shop = createOpenShop();
  const { device } = await openReviews(shop);
  await screen.findByText(/No reviews yet/);

  const { shopId, bookingId } = addReview(shop, { text: 'A great cut' });
  await act(async () =>
    device.push.deliverNotification({ subject: 'review', shopId, bookingId }),
  );

  await screen.findAllByText('A great cut');
});

it('opens a booking once for two taps', async () => {
  const shop = createOpenShop();
  const target = addTarget(shop);
  const { device } = await openShop(shop);
  await tapNotification(device, target);
  await expectBookingDetail();

  await tapNotification(device, target);
  await pressControl('Back');

  expect(await screen.findByTestId('tab-Today')).toBeOnTheScreen();
});

it('opens the booking of a dayline://open URL', async () => {
  const shop = createOpenShop();
  const query = new URLSearchParams({ ...addTarget(shop), conversationId: '' });
  const { device } = await openShop(shop);

  await act(async () => device.receiveUrl(`dayline://open?${query}`));

  await expectBookingDetail();
});

it('opens the booking from a cold start with no network', async () => {
  const shop = createOpenShop();
  const push = new FakePush();
  push.tapNotification(addTarget(shop));
  await openCachedShop(shop);

  await relaunchApp(shop.server, { push });

  await expectBookingDetail();
});

it('opens the booking after a sign-in', async () => {
  const shop = createOpenShop();
  const { device } = await renderApp(shop.server);

  await tapNotification(device, addTarget(shop));
  await requestCode('maya@juniper.example');
  await enterSentCode(shop.server);

  await expectBookingDetail();
});

it.each([
  ['a push that was not tapped', 'deliverNotification', {}],
  ['invalid data', 'tapNotification', { bookingId: '../me' }],
])('stays on Today for %s', async (_name, method, fields) => {
  const shop = createOpenShop();
  const { device } = await openShop(shop);

  await act(async () => device.push[method]({ ...addTarget(shop), ...fields }));

  expect(screen.getByTestId('tab-Today')).toBeOnTheScreen();
});

describe('for another shop', () => {
  it('switches to it, also if the user joined it after the launch', async () => {
    const shop = createOpenShop();
    const { device } = await openShop(shop);

    await tapNotification(device, addOtherShopTarget(shop));

    await expectBookingDetail();
  });

  it('stays in the open shop if the user is not a member', async () => {
    const shop = createOpenShop();
    const { device } = await openShop(shop);

    await tapNotification(device, { ...addTarget(shop), shopId: createId() });

    await screen.findByText("You're not on that shop's team.");
    expect(screen.getByTestId('tab-Today')).toBeOnTheScreen();
  });

  it('lets the user leave it if it fails to load', async () => {
    const shop = createOpenShop();
    const { server, device } = await openShop(shop);
    server.failRoute('GET /shops/:id');
    await tapNotification(device, addOtherShopTarget(shop));
    await screen.findByText("Couldn't load your shop");

    await pressControl('Back');

    expect(await screen.findByText('Your shops')).toBeOnTheScreen();
  });
});

describe('over an unsaved form', () => {
  async function tapOverForm(addShopTarget) {
    const shop = createOpenShop();
    const { device } = await openMyProfile(shop);
    await pressControl(/^Account name/);
    await fillField('Your name', 'Maya Lin');
    await tapNotification(device, addShopTarget(shop));
  }

  it('keeps the form under a booking of the same shop', async () => {
    await tapOverForm(addTarget);
    await expectBookingDetail();

    await pressControl('Back');

    expect(await screen.findByDisplayValue('Maya Lin')).toBeOnTheScreen();
  });

  it('keeps the form if the user declines to switch shop', async () => {
    await tapOverForm(addOtherShopTarget);

    await pressControl('Keep editing');

    expect(await screen.findByDisplayValue('Maya Lin')).toBeOnTheScreen();
  });

  it('switches shop if the user discards the form', async () => {
    await tapOverForm(addOtherShopTarget);

    await pressControl('Discard and switch shop');

    await expectBookingDetail();
  });
});
