import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FakeServer } from '../fake-server/fake-server';
import { addInvitingShop } from '../fake-server/routes/team';
import { pressControl, pressMenuAction, renderApp } from '../render-app';
import { enterSentCode } from '../sign-in';

/** Fails unless the field takes the focus by itself, and so needs no tap. */
async function typeInFocusedField(label, text) {
  const input = await screen.findByLabelText(label);
  expect(input).toHaveProp('autoFocus', true);
  fireEvent.changeText(input, text);
}

/** Taps the keyboard's Next in the field `fromLabel`, and types in the field after it. */
function typeInNextField(fromLabel, label, text) {
  KeyboardController.setFocusTo.mockClear();
  fireEvent(screen.getByLabelText(fromLabel), 'submitEditing');
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** 1 tap. */
async function signInWithNewAccount(server = new FakeServer()) {
  await renderApp(server);
  await typeInFocusedField('Email', 'alex@fern.example');
  await pressControl('Send code');
  await enterSentCode(server);
}

/** 2 taps. */
async function createShop() {
  await typeInFocusedField('Your name', 'Alex');
  typeInNextField('Your name', 'Shop name', 'Fern Day Spa');
  await pressControl('Create shop');
}

/** 4 taps. */
async function addServiceAndHours() {
  await pressControl(/First service/);
  await typeInFocusedField('Name', 'Massage');
  typeInNextField('Name', 'Price', '80');
  await pressControl('Save and continue');
  await screen.findByText(/Suggested hours/);
  await pressControl('Save');
}

/** 2 taps, and those of the system's photo picker. */
async function addPhoto() {
  await pressControl(/Shop photo/);
  await pressMenuAction('Choose from library');
}

it('lands a new account on Create shop', async () => {
  await signInWithNewAccount();

  expect(await screen.findByLabelText('Shop name')).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Create your shop' }),
  ).toBeOnTheScreen();
});

it('publishes a shop in 10 taps from the first launch, and not before it has a photo', async () => {
  await signInWithNewAccount();
  await createShop();
  await addServiceAndHours();
  await screen.findByText('One step to go');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await addPhoto();
  await screen.findByText('Ready to publish');

  await pressControl('Publish');

  expect(await screen.findByText('Your shop is published')).toBeOnTheScreen();
});

it.each([
  ['manager', 'tab-Shop'],
  ['staff', 'tab-Profile'],
])(
  'joins a shop as %s in 4 taps from the first launch',
  async (role, tabTestId) => {
    const server = new FakeServer();
    const [invite] = addInvitingShop(server).invites;
    invite.role = role;
    await signInWithNewAccount(server);

    await pressControl(/^Enter invite code/);
    await typeInFocusedField('Your name', 'Alex');
    typeInNextField('Your name', 'Invite code', invite.code);
    await pressControl('Join shop');

    expect(await screen.findByTestId(tabTestId)).toBeOnTheScreen();
  },
);
