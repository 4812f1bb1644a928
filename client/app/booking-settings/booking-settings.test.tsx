import { screen } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import {
  fillField,
  openShop,
  openTab,
  pressControl,
  setOnline,
} from '@/test/render-app';

const UPDATE_ROUTE = 'PATCH /shops/:id/booking-settings';

async function openSettings(settings = {}) {
  const shop = createOpenShop();
  Object.assign(shop.settings, settings);
  const app = await openShop(shop);
  await openTab('Shop');
  await pressControl(/^Booking settings/);
  return { ...app, shop };
}

async function pickOption(setting, option) {
  await pressControl(new RegExp(`^${setting}:`));
  await pressControl(option, 'radio');
}

async function saveSettings() {
  await pressControl('Save');
  await screen.findByText('Booking settings saved');
}

function listUpdates(server) {
  return server.requests
    .filter(({ route }) => route === UPDATE_ROUTE)
    .map(({ body }) => body);
}

it('says the effect of a picked value before it is saved', async () => {
  await openSettings();

  await pickOption('Notice to book', '2 hours');

  expect(
    await screen.findByText(
      'Customers can book from 2 hours to 60 days ahead.',
    ),
  ).toBeOnTheScreen();
});

it('saves every setting', async () => {
  const { shop } = await openSettings();

  await pickOption('Notice to book', '24 hours');
  await pickOption('How far ahead', '90 days');
  await pickOption('Start times', 'Every 30 min');
  await pickOption('Confirmation', /^By request/);
  await pickOption('Notice to cancel', '2 days');
  await pressControl('Any allergies?', 'radio');
  await saveSettings();

  expect(shop.settings).toMatchObject({
    leadTimeMin: 1440,
    advanceDays: 90,
    slotStepMin: 30,
    confirmMode: 'manual',
    cancelCutoffHours: 48,
    notePrompt: 'Any allergies?',
  });
});

it('sends only the changed field', async () => {
  const { server } = await openSettings({ leadTimeMin: 95 });

  await pickOption('Start times', 'Every hour');
  await saveSettings();

  expect(listUpdates(server)).toEqual([{ slotStepMin: 60 }]);
});

it('still offers a stored value that is not a preset after another is picked', async () => {
  await openSettings({ leadTimeMin: 95 });
  await pickOption('Notice to book', '2 hours');

  await pickOption('Notice to book', '1 hour 35 minutes');

  expect(
    await screen.findByLabelText('Notice to book: 1 hour 35 minutes'),
  ).toBeOnTheScreen();
});

it('removes the question when its field is cleared', async () => {
  const { shop } = await openSettings({ notePrompt: 'Any allergies?' });

  await fillField('Question for customers', '');
  await saveSettings();

  expect(shop.settings.notePrompt).toBeNull();
});

it('refuses a lead time that leaves nothing to book', async () => {
  const { server } = await openSettings({ advanceDays: 3 });
  await pickOption('Notice to book', '3 days');

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/nothing to book/);
  expect(listUpdates(server)).toEqual([]);
});

it("warns when a save and a colleague's change together leave nothing to book", async () => {
  const { shop } = await openSettings();
  await pickOption('Notice to book', '3 days');
  shop.settings.advanceDays = 1;

  await saveSettings();

  expect(await screen.findByText(/nothing to book/)).toBeOnTheScreen();
});

it('keeps the edits for Retry after a failed save', async () => {
  const { server, shop } = await openSettings();
  const restoreRoute = server.failRoute(UPDATE_ROUTE);
  await pickOption('How far ahead', '90 days');
  await pressControl('Save');
  await screen.findByText('Retry');
  restoreRoute();

  await pressControl('Retry');

  await screen.findByText('Booking settings saved');
  expect(shop.settings.advanceDays).toBe(90);
});

it('keeps an edit made during a save as unsaved', async () => {
  const { server } = await openSettings();
  const resumeRoute = server.pauseRoute(UPDATE_ROUTE);
  await pickOption('How far ahead', '90 days');
  await pressControl('Save');

  await pickOption('How far ahead', '60 days');
  resumeRoute();

  await screen.findByText('Booking settings saved');
  expect(screen.getByLabelText('How far ahead: 60 days')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('asks before unsaved edits are discarded', async () => {
  await openSettings();
  await pickOption('How far ahead', '90 days');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves without a question after a save', async () => {
  await openSettings();
  await fillField('Question for customers', ' Any allergies? ');
  await saveSettings();

  await pressControl('Back');

  expect(
    await screen.findByRole('heading', { name: 'Shop' }),
  ).toBeOnTheScreen();
});

it('disables Save while offline', async () => {
  const { device } = await openSettings();
  await pickOption('How far ahead', '90 days');

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
