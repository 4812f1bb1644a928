import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { pickTime, pressCalendarAction } from '@/test/screens/open-hours';
import { fillField, openShop, pressControl } from '@/test/render-app';

const LUNCH = {
  startAt: '2027-06-07T17:00:00.000Z',
  endAt: '2027-06-07T18:00:00.000Z',
};

/** Opens a new block a few minutes before `LUNCH`. */
async function openNewBlock(shop) {
  shop.server.nowMs = Date.parse('2027-06-07T12:50:00-04:00');
  await openShop(shop);
  await pressCalendarAction(/^Block time/);
}

async function openStoredBlock(shop) {
  await openShop(shop);
  await pressControl(/Lunch/);
}

async function saveBlock() {
  await pressControl('Save time block');
  await screen.findByText('Time block saved');
}

it('saves a lunch with no edit', async () => {
  const shop = createOpenShop();
  await openNewBlock(shop);

  await saveBlock();

  expect(shop.timeBlocks).toMatchObject([
    { ...LUNCH, label: 'Lunch', staffId: shop.staff[0].id },
  ]);
});

it('saves the chosen label, person, date, start and length', async () => {
  const shop = createOpenShop();
  const theo = shop.addStaffMember({ displayName: 'Theo' });
  await openNewBlock(shop);

  await pressControl('Other', 'radio');
  await fillField('Label', 'Dentist');
  await pressControl(/^Who:/);
  await pressControl(/Theo/, 'radio');
  await pressControl('Date: Today');
  await pressControl('Wednesday, Jun 9');
  await pickTime(/^Starts/, /^3\sPM/);
  await pressControl('45 min', 'radio');
  await saveBlock();

  expect(shop.timeBlocks).toMatchObject([
    {
      staffId: theo.id,
      label: 'Dentist',
      startAt: '2027-06-09T19:00:00.000Z',
      endAt: '2027-06-09T19:45:00.000Z',
    },
  ]);
});

it('refuses an end before the start', async () => {
  await openNewBlock(createOpenShop());

  await pickTime(/^Ends/, /^12\sPM/);
  await pressControl('Save time block');

  expect(
    await screen.findByText('The end must be after the start.'),
  ).toBeOnTheScreen();
});

it('offers the staff role no colleague', async () => {
  const shop = createOpenShop();
  shop.addStaffMember({ displayName: 'Theo' });
  shop.membership.role = 'staff';

  await openNewBlock(shop);

  await screen.findByText('What for');
  expect(screen.queryByText('Who')).toBeNull();
});

it('stores one block on Retry after a lost response', async () => {
  const shop = createOpenShop();
  shop.server.loseNextResponse('POST /shops/:id/time-blocks');
  await openNewBlock(shop);
  await pressControl('Save time block');

  await pressControl('Retry');

  await screen.findByText('Time block saved');
  expect(shop.timeBlocks).toHaveLength(1);
});

describe('over a booking', () => {
  async function openOverBooking() {
    const shop = createOpenShop();
    shop.addBooking({ startAt: LUNCH.startAt });
    await openNewBlock(shop);
  }

  it('warns before the save', async () => {
    await openOverBooking();

    expect(await screen.findByText('Overlaps 1 booking')).toBeOnTheScreen();
  });

  it('leads to the conflict after the save', async () => {
    await openOverBooking();
    await saveBlock();

    await pressControl('Review bookings');

    expect(await screen.findByText('Time blocked: Lunch')).toBeOnTheScreen();
  });
});

describe('a stored block', () => {
  it('shows its new label on the timeline before the refetch', async () => {
    const shop = createOpenShop();
    shop.addTimeBlock(LUNCH);
    await openStoredBlock(shop);
    shop.server.pauseRoute('GET /shops/:id/time-blocks');

    await pressControl('Meeting', 'radio');
    await saveBlock();

    expect(
      await screen.findByRole('button', { name: /Meeting/ }),
    ).toBeOnTheScreen();
  });

  it('is deleted after a question', async () => {
    const shop = createOpenShop();
    shop.addTimeBlock(LUNCH);
    await openStoredBlock(shop);

    await pressControl('Delete time block');
    await pressControl('Delete');

    await screen.findByText('Time block deleted');
    expect(shop.timeBlocks).toEqual([]);
  });
});
