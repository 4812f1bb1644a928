import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openServices } from '@/test/screens/open-services';
import { fillField, pressControl } from '@/test/render-app';

/** Creates a shop whose one service Theo teaches on Mondays at 10:00, and Maya performs too. */
function createClassShop() {
  const shop = createOpenShop({ name: 'Braiding class' });
  const [service] = shop.services;
  const { id: staffId } = shop.addStaffMember({ displayName: 'Theo' });
  service.staffIds.push(staffId);
  service.startTimes = [{ staffId, weekday: 1, startMin: 600 }];
  return shop;
}

async function openEditor(shop) {
  await openServices(shop);
  await pressControl(new RegExp(`^${shop.services[0].name}`));
}

async function saveService() {
  await pressControl('Save');
  await screen.findByText('Service saved');
}

it('adds a class on several weekdays at once', async () => {
  const shop = createOpenShop();
  const staffId = shop.staff[0].id;
  await openEditor(shop);
  await pressControl('Weekly timetable', 'radio');
  await pressControl('Add class time');
  await pressControl('Tuesday', 'checkbox');
  await pressControl('Thursday', 'checkbox');
  await pressControl('30 minutes', 'radio');
  await pressControl('Add');

  await saveService();

  expect(shop.services[0].startTimes).toEqual([
    { staffId, weekday: 2, startMin: 630 },
    { staffId, weekday: 4, startMin: 630 },
  ]);
});

it("changes a class time's teacher", async () => {
  const shop = createClassShop();
  await openEditor(shop);
  await pressControl(/Mon at 10:00\sAM/);
  await pressControl('Maya', 'radio');
  await pressControl('Done');

  await saveService();

  expect(shop.services[0].startTimes).toEqual([
    { staffId: shop.staff[0].id, weekday: 1, startMin: 600 },
  ]);
});

it('refuses a timetable whose last time was removed', async () => {
  await openEditor(createClassShop());
  await pressControl(/Mon at 10:00\sAM/);
  await pressControl('Remove');

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Add a class time, or choose Any free time.',
  );
});

it('clears the times for Any free time', async () => {
  const shop = createClassShop();
  await openEditor(shop);
  await pressControl('Any free time', 'radio');

  await saveService();

  expect(shop.services[0].startTimes).toEqual([]);
});

it('does not send the times of a former teacher with another edit', async () => {
  const shop = createClassShop();
  shop.services[0].staffIds.pop();
  await openEditor(shop);
  await fillField('Name', 'Plaits');

  await saveService();

  const { body } = shop.server.requests.find(
    ({ route }) => route === 'PATCH /shops/:id/services/:id',
  );
  expect(body).toEqual({ name: 'Plaits' });
});

it('shows the timetable in the list of services', async () => {
  await openServices(createClassShop());

  expect(await screen.findByText(/^Classes: Mon at 10\sAM$/)).toBeOnTheScreen();
});
