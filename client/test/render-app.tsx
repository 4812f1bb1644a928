import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/app/app';
import { FakePush } from '../../dev/fake-push';
import { assertNoBareText } from './bare-text';
import { createFakeDevice } from './fake-device';
import { FakeServer } from './fake-server/fake-server';

/** The dependencies of an app on a fake phone, signed out unless `token` is given. */
export function createDependencies(
  server,
  {
    token = null,
    locale = {},
    isOnline = true,
    appVersion = '1.0.0',
    push = new FakePush(),
  } = {},
) {
  const clock = { getNowMs: () => server.nowMs };
  return {
    ...createFakeDevice({ clock, token, locale, isOnline }),
    apiUrl: 'https://dayline.example',
    appVersion,
    push,
    httpAdapter: server.handleRequest,
    createSocket: server.sockets.createSocket,
  };
}

/** Renders the whole app with the `options` of `createDependencies`. */
export async function renderApp(server = new FakeServer(), options = {}) {
  const dependencies = createDependencies(server, options);
  render(<App dependencies={dependencies} />);
  await screen.findAllByRole('heading');
  return { server, device: dependencies };
}

/** Renders the app signed in, with `shop` left open by the previous launch. */
export async function openShop(shop, { locale = {} } = {}) {
  const { server, profile } = shop;
  await AsyncStorage.setItem('current-shop-id', profile.id);
  const app = await renderApp(server, {
    token: server.createSession(),
    locale,
  });
  // A draft shop's checklist covers the tabs.
  await screen.findByTestId('tab-Today', { includeHiddenElements: true });
  return app;
}

/** Waits for the control with this accessible name, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  assertNoBareText();
  await userEvent.press(control);
}

/**
 * Presses an action of the action menu until the menu closes, because it
 * ignores presses while it slides in. userEvent would start Android's ripple,
 * which needs a native view.
 */
export async function pressMenuAction(label) {
  const action = await screen.findByRole('button', { name: label });
  await waitFor(() => {
    fireEvent.press(action);
    expect(action).not.toBeOnTheScreen();
  });
}

/** iOS has a native switch, which takes no press in Jest. */
export async function toggleSwitch(name) {
  const control = await screen.findByRole('switch', { name });
  if (Platform.OS === 'ios') {
    await fireEventAsync(control, 'valueChange', !control.props.value);
  } else {
    await userEvent.press(control);
  }
}

export async function openTab(name) {
  await userEvent.press(await screen.findByTestId(`tab-${name}`));
}

/** Replaces the text of the input with this label. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function setOnline(device, isOnline) {
  await act(async () => device.setOnline(isOnline));
}
