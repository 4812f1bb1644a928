import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openHours } from '@/test/screens/open-hours';
import { fillField, pressControl } from '@/test/render-app';

async function saveDayOff() {
  await pressControl('Save day off');
  await screen.findByText(/^Day off saved/);
}

it("lists only the shop's current and upcoming days off, earliest first", async () => {
  const shop = createOpenShop();
  const staffId = shop.staff[0].id;
  shop.addDayOff({ startDate: '2027-07-05' });
  shop.addDayOff({ startDate: '2027-06-05', endDate: '2027-06-07' });
  shop.addDayOff({ startDate: '2027-05-31' });
  shop.addDayOff({ startDate: '2027-06-20', staffId });

  await openHours(shop);

  const rows = screen.getAllByRole('button', { name: /^Day off/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Jun 5 – Jun 7 · Closed today/);
  expect(rows[1]).toHaveTextContent(/Jul 5 · 1 day/);
});

it('adds a day off that ends in the next month', async () => {
  const shop = createOpenShop();
  await openHours(shop);

  await pressControl('Add day off');
  await pressControl('Tuesday, Jun 29');
  await pressControl('Next month');
  await pressControl('Friday, Jul 2');
  await fillField('Label', 'Summer break');
  await saveDayOff();

  expect(shop.daysOff).toMatchObject([
    {
      staffId: null,
      startDate: '2027-06-29',
      endDate: '2027-07-02',
      label: 'Summer break',
    },
  ]);
  expect(await screen.findByText('Summer break')).toBeOnTheScreen();
});

it('requires a date', async () => {
  await openHours(createOpenShop());

  await pressControl(/No days off planned/);
  await pressControl('Save day off');

  expect(await screen.findByText('Choose a date.')).toBeOnTheScreen();
});

it('disables the dates before today', async () => {
  await openHours(createOpenShop());

  await pressControl('Add day off');

  expect(screen.getByRole('button', { name: 'Sunday, Jun 6' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Monday, Jun 7' })).toBeEnabled();
});

it('warns about a booking on the new day off', async () => {
  const shop = createOpenShop();
  shop.addBooking({ startAt: '2027-06-08T10:00:00-04:00' });
  await openHours(shop);

  await pressControl('Add day off');
  await pressControl('Tuesday, Jun 8');
  await saveDayOff();
  await pressControl('Later');

  expect(
    await screen.findByText('1 booking needs a new time'),
  ).toBeOnTheScreen();
});

it('extends a day off', async () => {
  const shop = createOpenShop();
  shop.addDayOff({ startDate: '2027-07-05', label: 'Training' });
  await openHours(shop);

  await pressControl(/Training/);
  await pressControl('Tuesday, Jul 6');
  await saveDayOff();

  expect(shop.daysOff).toMatchObject([
    { startDate: '2027-07-05', endDate: '2027-07-06' },
  ]);
});

it('applies an edit made after a create whose response was lost', async () => {
  const shop = createOpenShop();
  shop.server.loseNextResponse('POST /shops/:id/days-off');
  await openHours(shop);
  await pressControl('Add day off');
  await pressControl('Tuesday, Jun 8');
  await pressControl('Save day off');
  await screen.findByText('Retry');

  await fillField('Label', 'Training');
  await saveDayOff();

  expect(shop.daysOff).toMatchObject([{ label: 'Training' }]);
});

it("keeps a colleague's change to another field", async () => {
  const shop = createOpenShop();
  const dayOff = shop.addDayOff({ startDate: '2027-07-05', label: 'Training' });
  await openHours(shop);
  await pressControl(/Training/);
  dayOff.endDate = '2027-07-06';

  await fillField('Label', 'Repainting');
  await saveDayOff();

  expect(dayOff).toMatchObject({ label: 'Repainting', endDate: '2027-07-06' });
});

it('lists the saved values before the refetch', async () => {
  const shop = createOpenShop();
  shop.addDayOff({ startDate: '2027-07-05', label: 'Training' });
  await openHours(shop);
  shop.server.pauseRoute('GET /shops/:id/days-off');

  await pressControl(/Training/);
  await fillField('Label', 'Repainting');
  await saveDayOff();

  expect(await screen.findByText('Repainting')).toBeOnTheScreen();
});

it('removes a deleted day off before the refetch', async () => {
  const shop = createOpenShop();
  shop.addDayOff({ startDate: '2027-07-05', label: 'Training' });
  await openHours(shop);
  shop.server.pauseRoute('GET /shops/:id/days-off');

  await pressControl(/Training/);
  await pressControl('Delete day off');
  await screen.findByText('Delete “Training”?');
  await pressControl('Delete');

  expect(await screen.findByText('No days off planned')).toBeOnTheScreen();
});

it('closes on Retry after a lost response to a delete', async () => {
  const shop = createOpenShop();
  shop.addDayOff({ startDate: '2027-07-05', label: 'Training' });
  shop.server.loseNextResponse('DELETE /shops/:id/days-off/:id');
  await openHours(shop);
  await pressControl(/Training/);
  await pressControl('Delete day off');
  await pressControl('Delete');

  await pressControl('Retry');

  expect(await screen.findByText('Day off deleted')).toBeOnTheScreen();
});

it('asks before closing with a picked date', async () => {
  await openHours(createOpenShop());
  await pressControl('Add day off');
  await pressControl('Tuesday, Jun 8');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
