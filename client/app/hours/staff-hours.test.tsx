import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openMyProfile } from '@/test/screens/open-staff-profile';
import { pressControl, toggleSwitch } from '@/test/render-app';

const MONDAY = 1;
const TUESDAY_AT_TEN = '2027-06-08T14:00:00.000Z';

function createShopWithPersonalMonday(range = {}) {
  const shop = createOpenShop();
  shop.addHours({ staffId: shop.staff[0].id, weekdays: [MONDAY], ...range });
  return shop;
}

function listPersonalWeekdays(shop) {
  return shop.hours
    .filter(({ staffId }) => staffId === shop.staff[0].id)
    .map(({ weekday }) => weekday);
}

async function openPersonalHours(shop) {
  await openMyProfile(shop);
  await pressControl(/^Hours and days off/);
  await screen.findByText('Days off');
}

async function saveHours() {
  await pressControl('Save');
  await screen.findByText(/^Hours saved/);
}

describe('the week', () => {
  it("starts from the shop's", async () => {
    const shop = createOpenShop();
    await openPersonalHours(shop);

    await toggleSwitch('Same as the shop');
    await toggleSwitch('Sunday');
    await saveHours();

    expect(listPersonalWeekdays(shop)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('is deleted by "Same as the shop"', async () => {
    const shop = createShopWithPersonalMonday();
    await openPersonalHours(shop);

    await toggleSwitch('Same as the shop');
    await saveHours();

    expect(listPersonalWeekdays(shop)).toEqual([]);
  });

  it('is not saved with every day off', async () => {
    const shop = createShopWithPersonalMonday();
    await openPersonalHours(shop);

    await toggleSwitch('Monday');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least one day/);
    expect(listPersonalWeekdays(shop)).toEqual([MONDAY]);
  });

  it("names the shop's hours on a day that exceeds them", async () => {
    await openPersonalHours(createShopWithPersonalMonday({ closeMin: 1200 }));

    expect(screen.getByText(/^Bookable only/)).toHaveTextContent(
      /9:00 AM – 6:00 PM/,
    );
  });
});

describe('the conflicts', () => {
  /** Maya's booking with Nora and Theo's with Leo then conflict. */
  async function saveTuesdayOff() {
    const shop = createOpenShop();
    const { id: staffId } = shop.addStaffMember({ displayName: 'Theo' });
    const startAt = TUESDAY_AT_TEN;
    shop.addDayOff({ staffId, startDate: '2027-06-08' });
    shop.addBooking({ staffId, startAt, customerName: 'Leo Park' });
    shop.addBooking({ startAt, customerName: 'Nora Whitfield' });
    await openPersonalHours(shop);
    await toggleSwitch('Same as the shop');
    await toggleSwitch('Tuesday');
    await pressControl('Save');
  }

  it('are counted for this person only', async () => {
    await saveTuesdayOff();

    expect(
      await screen.findByText('Hours saved. 1 booking needs a new time.'),
    ).toBeOnTheScreen();
  });

  it('are listed for this person only', async () => {
    await saveTuesdayOff();

    await pressControl('1 booking needs a new time');

    expect(await screen.findByText('Nora Whitfield')).toBeOnTheScreen();
    expect(screen.queryByText('Leo Park')).toBeNull();
  });
});

describe('the days off', () => {
  it('adds one for this person only', async () => {
    const shop = createOpenShop();
    await openPersonalHours(shop);

    await pressControl('Add day off');
    await pressControl('Tuesday, Jun 29');
    await pressControl('Save day off');

    await screen.findByText('Jun 29 · 1 day');
    expect(shop.daysOff).toMatchObject([{ staffId: shop.staff[0].id }]);
  });

  it('offers cover for one that has a booking', async () => {
    const shop = createOpenShop();
    shop.addStaffMember({ displayName: 'Theo' });
    shop.addBooking({ startAt: TUESDAY_AT_TEN });
    await openPersonalHours(shop);
    await pressControl('Add day off');
    await pressControl('Tuesday, Jun 8');
    await pressControl('Save day off');

    await pressControl('Find cover');

    expect(
      await screen.findByRole('heading', { name: /^Cover/ }),
    ).toBeOnTheScreen();
  });

  it("omits a colleague's", async () => {
    const shop = createOpenShop();
    const theo = shop.addStaffMember({ displayName: 'Theo' });
    shop.addDayOff({ staffId: theo.id, startDate: '2027-06-29' });

    await openPersonalHours(shop);

    expect(screen.getByText('No days off planned')).toBeOnTheScreen();
  });

  it("lists the shop's as read-only", async () => {
    const shop = createOpenShop();
    shop.addDayOff({ startDate: '2027-06-29' });

    await openPersonalHours(shop);

    expect(screen.getByText('Jun 29 · Shop closed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Jun 29/ })).toBeNull();
  });
});

it('is read-only for the staff role', async () => {
  const shop = createShopWithPersonalMonday({ openMin: 600 });
  shop.addDayOff({ staffId: shop.staff[0].id, startDate: '2027-06-29' });
  shop.membership.role = 'staff';

  await openPersonalHours(shop);

  expect(screen.getByText('10:00 AM – 6:00 PM')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});
