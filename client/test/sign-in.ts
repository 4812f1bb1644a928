import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl } from './render-app';

export async function requestCode(email) {
  await fillField('Email', email);
  await pressControl('Send code');
}

/** `userEvent` would go on to blur the input, which signing in has unmounted. */
export async function enterSentCode(server) {
  const input = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(input, server.sentCode);
}
