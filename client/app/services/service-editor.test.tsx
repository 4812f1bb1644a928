import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { FakeServer } from '@/test/fake-server/fake-server';
import { chooseFromLibrary } from '@/test/screens/open-photos';
import { openServices } from '@/test/screens/open-services';
import { fillField, pressControl, setOnline } from '@/test/render-app';

async function fillNewService(shop) {
  await openServices(shop);
  await pressControl('New service');
  await fillField('Name', 'Braiding class');
  await fillField('Price', '12,50');
}

async function openStoredService(shop) {
  await openServices(shop);
  await pressControl(/^Cut and finish/);
}

async function saveService() {
  await pressControl('Save');
  await screen.findByText('Service saved');
}

async function confirmDeletion() {
  await pressControl('Delete service');
  await screen.findByText('Delete this service?');
  await pressControl('Delete service');
}

describe('a new service', () => {
  it('is stored with the values that were entered', async () => {
    const shop = new FakeServer().addShop();
    await fillNewService(shop);
    await pressControl('Duration: 1 h');
    await pressControl('1 h 30 min', 'radio');
    await pressControl('Clean-up time: None');
    await pressControl('15 min', 'radio');
    await pressControl('Increase people at a time');

    await saveService();

    expect(shop.services).toMatchObject([
      {
        name: 'Braiding class',
        priceMinor: 1250,
        durationMin: 90,
        bufferMin: 15,
        capacity: 2,
      },
    ]);
  });

  it('is performed by all active staff by default', async () => {
    const shop = new FakeServer().addShop();
    const [maya] = shop.staff;
    const theo = shop.addStaffMember({ displayName: 'Theo' });
    shop.addStaffMember({ displayName: 'Imani', active: false });
    await fillNewService(shop);

    await saveService();

    expect(shop.services[0].staffIds).toEqual([maya.id, theo.id]);
  });

  it('does not offer inactive staff', async () => {
    const shop = new FakeServer().addShop();
    shop.addStaffMember({ displayName: 'Imani', active: false });

    await fillNewService(shop);

    expect(screen.queryByRole('checkbox', { name: /Imani/ })).toBeNull();
  });

  it("refuses decimals that the shop's currency lacks", async () => {
    await fillNewService(new FakeServer().addShop({ currency: 'JPY' }));

    await pressControl('Save');

    expect(await screen.findByText(/with no decimals/)).toBeOnTheScreen();
  });

  it('takes an edit made after a create whose response was lost', async () => {
    const shop = new FakeServer().addShop();
    shop.server.loseNextResponse('POST /shops/:id/services');
    await fillNewService(shop);
    await pressControl('Save');
    await screen.findByText('Retry');

    await fillField('Price', '20');
    await saveService();

    expect(shop.services).toMatchObject([{ priceMinor: 2000 }]);
  });

  it('includes later edits in the retry of a failed save', async () => {
    const shop = new FakeServer().addShop();
    const restoreRoute = shop.server.failRoute('POST /shops/:id/services');
    await fillNewService(shop);
    await pressControl('Save');
    await screen.findByText(/Couldn't save/);

    restoreRoute();
    await fillField('Price', '30');
    await pressControl('Retry');

    await screen.findByText('Service saved');
    expect(shop.services).toMatchObject([
      { name: 'Braiding class', priceMinor: 3000 },
    ]);
  });

  it('takes photos once it is saved', async () => {
    const shop = new FakeServer().addShop();
    await fillNewService(shop);

    await pressControl('Save and add photos');
    await chooseFromLibrary();

    await screen.findByRole('button', { name: 'Photo 1' });
    expect(shop.photos).toMatchObject([
      { kind: 'service', targetId: shop.services[0].id },
    ]);
  });

  it('is not created again by a Save after Save and add photos', async () => {
    const shop = new FakeServer().addShop();
    await fillNewService(shop);
    await pressControl('Save and add photos');
    await screen.findByRole('button', { name: 'Upload' });

    await pressControl('Save');

    await screen.findByRole('heading', { name: 'Services' });
    expect(shop.services).toHaveLength(1);
  });
});

describe('a stored service', () => {
  it('shows its new price in the list', async () => {
    await openStoredService(createOpenShop());

    await fillField('Price', '60');
    await saveService();

    expect(await screen.findByText('$60 · 1 h')).toBeOnTheScreen();
  });

  it('warns when nobody is selected to perform it', async () => {
    await openStoredService(createOpenShop());

    await pressControl('Maya', 'checkbox');

    expect(screen.getByText(/until someone performs it/)).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await openStoredService(createOpenShop());
    await fillField('Name', 'Dry cut');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('stays open after Save while a photo is unsent', async () => {
    const shop = createOpenShop();
    shop.server.failRoute('POST /shops/:id/photos');
    await openStoredService(shop);
    await chooseFromLibrary();
    await screen.findByLabelText('Retry upload');

    await saveService();

    expect(screen.getByLabelText('Retry upload')).toBeOnTheScreen();
  });

  it('says so when someone else has deleted it', async () => {
    const shop = createOpenShop();
    await openStoredService(shop);
    shop.services = [];

    await pressControl('Save');

    expect(
      await screen.findByText('This service was deleted'),
    ).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it("names the service's own photos as lost", async () => {
    const shop = createOpenShop();
    const otherService = shop.addService({ name: 'Balayage' });
    shop.addPhoto({ kind: 'service', targetId: shop.services[0].id });
    shop.addPhoto({ kind: 'service', targetId: otherService.id });
    await openStoredService(shop);

    await pressControl('Delete service');

    expect(
      await screen.findByText(/^Cut and finish and its 1 photo will be/),
    ).toBeOnTheScreen();
  });

  it('removes the service from the list', async () => {
    await openStoredService(createOpenShop());

    await confirmDeletion();

    expect(await screen.findByText(/^No services yet/)).toBeOnTheScreen();
  });

  it('lists a booking that was made while the sheet was open', async () => {
    const shop = createOpenShop();
    await openStoredService(shop);
    await pressControl('Delete service');
    await screen.findByText(/will be deleted/);
    shop.addBooking({ startAt: '2027-06-08T14:00:00Z' });

    await pressControl('Delete service');

    expect(await screen.findByText('Nora Whitfield')).toBeOnTheScreen();
  });

  it('offers to turn off a service that has upcoming bookings', async () => {
    const shop = createOpenShop();
    shop.addBooking({ startAt: '2027-06-08T14:00:00Z' });
    await openStoredService(shop);
    await pressControl('Delete service');
    await screen.findByText('This service is still booked');

    await pressControl('Turn off service');

    await screen.findByText('Service turned off');
    expect(shop.services[0].active).toBe(false);
  });
});

it("keeps a colleague's change to another field", async () => {
  const shop = createOpenShop();
  await openStoredService(shop);
  await fillField('Price', '60');
  shop.services[0].durationMin = 45;

  await saveService();

  expect(shop.services).toMatchObject([{ priceMinor: 6000, durationMin: 45 }]);
});

it('keeps a performer whom a colleague added after the list was cached', async () => {
  const shop = createOpenShop();
  const theo = shop.addStaffMember({ displayName: 'Theo' });
  const { device } = await openServices(shop);
  await pressControl(/^Cut and finish/);
  await setOnline(device, false);
  shop.services[0].staffIds.push(theo.id);
  await setOnline(device, true);
  await screen.findByRole('checkbox', { name: 'Theo', checked: true });
  await pressControl('Maya', 'checkbox');

  await saveService();

  expect(shop.services[0].staffIds).toEqual([theo.id]);
});
