import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressControl,
  pressMenuAction,
  renderApp,
} from '../render-app';
import { enterSentCode, requestCode } from '../sign-in';

async function signInWithNewAccount() {
  const { server } = await renderApp();
  await requestCode('alex@fern.example');
  await enterSentCode(server);
}

async function createShop() {
  await fillField('Your name', 'Alex');
  await fillField('Shop name', 'Fern Day Spa');
  await pressControl('Create shop');
}

async function addService() {
  await pressControl(/First service/);
  await fillField('Name', 'Massage');
  await fillField('Price', '80');
  await pressControl('Save');
}

async function addHours() {
  await pressControl(/Opening hours/);
  await screen.findByText(/Suggested hours/);
  await pressControl('Save');
}

async function addPhoto() {
  await pressControl(/Shop photo/);
  await pressControl('Upload');
  await pressMenuAction('Choose from library');
  await screen.findByText('1 of 30');
  await pressControl('Back');
}

it('lands a new account on Create shop', async () => {
  await signInWithNewAccount();

  expect(await screen.findByLabelText('Shop name')).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Create your shop' }),
  ).toBeOnTheScreen();
});

it('enables Publish once the shop has a service, hours and a photo', async () => {
  await signInWithNewAccount();
  await createShop();
  await addService();
  await addHours();
  await screen.findByText('One step to go');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();

  await addPhoto();

  await screen.findByText('Ready to publish');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
});
