import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openHours, pickTime } from '@/test/screens/open-hours';
import { openMyProfile } from '@/test/screens/open-staff-profile';
import { pressControl, toggleSwitch } from '@/test/render-app';

const FRIDAY = '2027-06-11';
const UNTIL_NINE = [{ openMin: 540, closeMin: 1260 }];

async function openFriday() {
  await pressControl('Add hours for one date');
  await pressControl('Friday, Jun 11');
}

async function openShopFriday(shop) {
  await openHours(shop);
  await openFriday();
}

async function openPersonalHours(shop) {
  await openMyProfile(shop);
  await pressControl(/^Hours and days off/);
}

async function saveHours() {
  await pressControl('Save hours');
  await screen.findByText('Hours saved');
}

describe('the shop’s hours', () => {
  it('open late with the chosen people', async () => {
    const shop = createOpenShop();
    const theo = shop.addStaffMember({ displayName: 'Theo' });
    await openShopFriday(shop);

    await pickTime(/^Closes/, /^9\sPM/);
    await toggleSwitch('Maya works these hours');
    await saveHours();

    expect(shop.dateHours).toEqual([
      {
        staffId: null,
        date: FRIDAY,
        ranges: UNTIL_NINE,
        workingStaffIds: [theo.id],
      },
    ]);
  });

  it('name the time in which nobody works', async () => {
    await openShopFriday(createOpenShop());

    await pickTime(/^Closes/, /^9\sPM/);
    await toggleSwitch('Maya works these hours');

    expect(screen.getByText('Nobody works 6 PM – 9 PM')).toBeOnTheScreen();
  });

  it('show that someone switched off still works their usual hours', async () => {
    await openShopFriday(createOpenShop());

    await pickTime(/^Closes/, /^9\sPM/);
    await toggleSwitch('Maya works these hours');

    expect(screen.getByText('Still works 9 AM – 6 PM')).toBeOnTheScreen();
  });

  it('cannot close before they open', async () => {
    await openShopFriday(createOpenShop());

    await pickTime(/^Closes/, 'AM');

    expect(screen.getByRole('button', { name: 'Save hours' })).toBeDisabled();
  });

  it('say that a day off wins', async () => {
    const shop = createOpenShop();
    shop.addDayOff({ startDate: FRIDAY, label: 'Repairs' });

    await openShopFriday(shop);

    expect(screen.getByText('Shop closed: Repairs')).toBeOnTheScreen();
  });

  it('lead to a booking that they leave out', async () => {
    const shop = createOpenShop();
    shop.addBooking({ startAt: `${FRIDAY}T16:00:00-04:00` });
    await openShopFriday(shop);
    await pickTime(/^Closes/, /^3\sPM/);
    await saveHours();

    await pressControl('Review bookings');

    expect(
      await screen.findByText('Outside the hours for this date'),
    ).toBeOnTheScreen();
  });

  it('send the edits made since a failure on Retry', async () => {
    const shop = createOpenShop();
    shop.server.loseNextResponse('PUT /shops/:id/date-hours');
    await openShopFriday(shop);
    await pressControl('Save hours');
    await screen.findByText('Retry');

    await pressControl('Add a break');
    await pressControl('Retry');

    await screen.findByText('Hours saved');
    expect(shop.dateHours[0].ranges).toHaveLength(2);
  });

  it('leave the list when the usual hours are restored', async () => {
    const shop = createOpenShop();
    shop.addDateHours({ date: FRIDAY, ranges: UNTIL_NINE });
    await openHours(shop);

    await pressControl(/^Fri, Jun 11/);
    await pressControl('Restore usual hours');
    await pressControl('Restore hours');

    expect(await screen.findByText('No changes planned')).toBeOnTheScreen();
    expect(shop.dateHours).toEqual([]);
  });
});

describe('a person’s hours', () => {
  it('are saved for that person', async () => {
    const shop = createOpenShop();
    await openPersonalHours(shop);
    await openFriday();

    await pickTime(/^Starts/, /^11\sAM/);
    await saveHours();

    expect(shop.dateHours).toMatchObject([
      { staffId: shop.staff[0].id, ranges: [{ openMin: 660, closeMin: 1080 }] },
    ]);
  });

  it('lead to the shop’s editor when they exceed its hours', async () => {
    await openPersonalHours(createOpenShop());
    await openFriday();
    await pickTime(/^Ends/, /^9\sPM/);

    await pressControl(/^The shop is open only/);

    expect(
      await screen.findByText('Who works all of these hours?'),
    ).toBeOnTheScreen();
  });

  it('are read-only for the staff role', async () => {
    const shop = createOpenShop();
    shop.addDateHours({
      date: FRIDAY,
      ranges: UNTIL_NINE,
      workingStaffIds: [],
    });
    shop.membership.role = 'staff';

    await openPersonalHours(shop);

    expect(
      await screen.findByText('9 AM – 6 PM · Shop open 9 AM – 9 PM'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });
});
