import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createOpenShop } from '@/test/create-shop';
import { relaunchApp } from '@/test/offline';
import { openMyProfile } from '@/test/screens/open-staff-profile';
import { openTab, pressControl, toggleSwitch } from '@/test/render-app';

const PUSH = 'Push notifications';

/** The staff role has My profile as a tab. */
function openProfileTab() {
  const shop = createOpenShop();
  shop.membership.role = 'staff';
  return openMyProfile(shop);
}

function waitForSwitch(name, checked) {
  return screen.findByRole('switch', { name, checked });
}

async function openWithPushOn() {
  const app = await openProfileTab();
  await toggleSwitch(PUSH);
  await waitFor(() => expect(app.server.device).not.toBeNull());
  return app;
}

async function changePermissionInSettings(device, isPermitted) {
  device.push.isPermitted = isPermitted;
  await act(async () => focusManager.onFocus());
}

describe(PUSH, () => {
  it("registers the phone's token", async () => {
    const { server, device } = await openWithPushOn();

    expect(server.device).toEqual({
      token: device.push.token,
      platform: Platform.OS,
    });
  });

  it('stays off after a relaunch once it is turned off', async () => {
    const { server } = await openWithPushOn();
    await relaunchApp(server, { isOnline: true });
    await openTab('Profile');
    await waitForSwitch(PUSH, true);
    await toggleSwitch(PUSH);
    await waitFor(() => expect(server.device).toBeNull());

    await relaunchApp(server, { isOnline: true });
    await openTab('Profile');

    await waitForSwitch(PUSH, false);
    expect(server.device).toBeNull();
  });

  it('stays off and offers Open settings when the permission is refused', async () => {
    const { server, device } = await openProfileTab();
    device.push.isPermitted = false;

    await toggleSwitch(PUSH);
    await pressControl('Open settings');

    expect(device.links.openSettings).toHaveBeenCalled();
    await waitForSwitch(PUSH, false);
    expect(server.device).toBeNull();
  });

  it('turns on once a refused permission is granted in Settings', async () => {
    const { server, device } = await openProfileTab();
    device.push.isPermitted = false;
    await toggleSwitch(PUSH);
    await pressControl('Open settings');

    await changePermissionInSettings(device, true);

    await waitForSwitch(PUSH, true);
    await waitFor(() => expect(server.device).not.toBeNull());
  });

  it('shows a revoked permission as off', async () => {
    const { device } = await openWithPushOn();

    await changePermissionInSettings(device, false);

    await screen.findByText("Not allowed in this phone's Settings");
    await waitForSwitch(PUSH, false);
  });

  it('registers a rotated token', async () => {
    const { server, device } = await openWithPushOn();

    await act(async () => device.push.rotateToken());

    await waitFor(() => expect(server.device.token).toBe(device.push.token));
  });

  it('registers at launch after the server deleted an expired token', async () => {
    const { server } = await openWithPushOn();
    server.device = null;

    const { device } = await relaunchApp(server, { isOnline: true });

    await waitFor(() => expect(server.device.token).toBe(device.push.token));
  });

  it('is off on the server too after a lost response', async () => {
    const { server } = await openProfileTab();
    server.loseNextResponse('POST /devices');

    await toggleSwitch(PUSH);

    await screen.findByText("Couldn't turn on push notifications.");
    await waitForSwitch(PUSH, false);
    await waitFor(() => expect(server.device).toBeNull());
  });

  it('gives up the token on a sign-out that the server missed', async () => {
    const { server, device } = await openWithPushOn();
    server.failRoute('POST /auth/sign-out');

    await pressControl('Sign out');
    await pressControl('Sign out');

    await waitFor(() => expect(device.push.token).toBeNull());
  });
});

describe('Email', () => {
  it('saves the choice', async () => {
    const { server } = await openProfileTab();

    await toggleSwitch('Email');

    await waitFor(() => expect(server.user.emailNotifications).toBe(false));
    await waitForSwitch('Email', false);
  });

  it('returns to the saved value after a failure', async () => {
    const { server } = await openProfileTab();
    server.failRoute('PATCH /me');

    await toggleSwitch('Email');

    await screen.findByText("Couldn't turn off emails.");
    await waitForSwitch('Email', true);
  });
});
