import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getSlotNames, openNewBooking } from '@/test/screens/booking-form';
import { FakeServer } from '@/test/fake-server/fake-server';
import { pressControl } from '@/test/render-app';

/** Maya and Theo, with slots at 9:00 and 10:00 AM daily. */
function createShop() {
  const shop = new FakeServer().addShop();
  const theo = shop.addStaffMember({ displayName: 'Theo' });
  shop.addService();
  shop.addHours({ closeMin: 11 * 60 });
  shop.settings.slotStepMin = 60;
  return { shop, theo };
}

function findRadio(name) {
  return screen.findByRole('radio', { name });
}

it('offers only the staff who perform the service', async () => {
  const { shop } = createShop();
  shop.addStaffMember({ displayName: 'Imani' });

  await openNewBooking(shop);

  expect(await findRadio('Anyone')).toBeChecked();
  expect(await findRadio('Theo')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Imani' })).toBeNull();
});

it('offers the staff role only their own times', async () => {
  const { shop } = createShop();
  shop.membership.role = 'staff';
  shop.addBooking({ startAt: '2027-06-07T09:00:00-04:00' });

  await openNewBooking(shop);
  await screen.findByText('Morning');

  expect(getSlotNames()).toEqual(['10:00 AM']);
  expect(screen.queryByRole('radio', { name: 'Anyone' })).toBeNull();
});

it('keeps a time that another staff member also offers', async () => {
  await openNewBooking(createShop().shop);
  await pressControl('10:00 AM', 'radio');

  await pressControl('Theo', 'radio');

  expect(await findRadio('10:00 AM')).toBeChecked();
});

it('clears a time that another staff member does not offer', async () => {
  const { shop, theo } = createShop();
  shop.addBooking({ startAt: '2027-06-07T10:00:00-04:00', staffId: theo.id });
  await openNewBooking(shop);
  await pressControl('10:00 AM', 'radio');

  await pressControl('Theo', 'radio');
  await findRadio('9:00 AM');
  await pressControl('Anyone', 'radio');

  expect(await findRadio('10:00 AM')).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it("hides today's passed times until they are asked for", async () => {
  const { shop } = createShop();
  shop.server.nowMs = Date.parse('2027-06-07T09:30:00-04:00');
  await openNewBooking(shop);
  await screen.findByText('Morning');
  expect(getSlotNames()).toEqual(['10:00 AM']);

  await pressControl('Show earlier times');

  expect(getSlotNames()).toEqual(['9:00 AM', '10:00 AM']);
});

it('marks a full day and says that it is full', async () => {
  const { shop } = createShop();
  shop.addBooking({ startAt: '2027-06-08T09:30:00-04:00' });
  await openNewBooking(shop);
  await pressControl('Maya', 'radio');

  await pressControl('Tuesday, Jun 8, no free times', 'radio');

  expect(await screen.findByText('No free times')).toBeOnTheScreen();
});

it('jumps to the next free time in a later week and selects it', async () => {
  const { shop } = createShop();
  shop.addDayOff({ startDate: '2027-06-07', endDate: '2027-06-29' });
  await openNewBooking(shop);

  await pressControl('Next free time: Wed, Jun 30, 9:00 AM');

  expect(await findRadio('9:00 AM')).toBeChecked();
  expect(await findRadio('Wednesday, Jun 30')).toBeChecked();
});

it('says so when 42 days hold no free time', async () => {
  const { shop } = createShop();
  shop.addDayOff({ startDate: '2027-06-07', endDate: '2027-08-31' });

  await openNewBooking(shop);

  expect(
    await screen.findByText('No free time through Sun, Jul 18'),
  ).toBeOnTheScreen();
});

it('moves to the next week on a swipe', async () => {
  await openNewBooking(createShop().shop);
  const lastPageOffset = { x: 2 * Dimensions.get('window').width };

  fireEvent(await screen.findByTestId('week-pager'), 'momentumScrollEnd', {
    nativeEvent: { contentOffset: lastPageOffset },
  });

  expect(await findRadio('Monday, Jun 14')).toBeChecked();
});

it('lists the times of a past date picked in the calendar', async () => {
  await openNewBooking(createShop().shop);

  await pressControl('Choose a date');
  await pressControl('Wednesday, Jun 2');

  expect(await findRadio('Wednesday, Jun 2')).toBeChecked();
  expect(await findRadio('9:00 AM')).toBeEnabled();
});

it('lists the first of ten services while the last is selected', async () => {
  const { shop } = createShop();
  for (let number = 2; number <= 10; number++) {
    shop.addService({ name: `Service ${number}` });
  }
  await openNewBooking(shop);
  await pressControl(/^Change service/);
  await pressControl(/^Service 10/, 'radio');

  await pressControl(/^Change service/);

  expect(
    screen.getByRole('radio', { name: /^Cut and finish/ }),
  ).toBeOnTheScreen();
});

describe('for a class on Wednesdays with Theo', () => {
  function createClassShop() {
    const { shop, theo } = createShop();
    const startTimes = [{ staffId: theo.id, weekday: 3, startMin: 600 }];
    Object.assign(shop.services[0], { capacity: 6, startTimes });
    return shop;
  }

  it('says that Monday has no class and leads to the next one', async () => {
    await openNewBooking(createClassShop());
    await screen.findByText('No class on Mon, Jun 7');

    await pressControl('Next class: Wed, Jun 9, 10:00 AM');

    expect(await findRadio('10:00 AM, 6 seats left')).toBeChecked();
  });

  it('offers only its teacher', async () => {
    await openNewBooking(createClassShop());

    expect(await findRadio('Theo')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Maya' })).toBeNull();
  });
});
