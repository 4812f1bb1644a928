import { getVisibleText, pressControl } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createEmptyShop } from '../../support/shops';
import { openMyProfile } from '../../support/features/staff';

const SCREEN = 'calendar-feed';
const FEED_PATH = /\/calendar-feed$/;

async function openFeed(page, account) {
  await openMyProfile(page, account);
  await pressControl(page, /^Calendar feed/);
}

async function captureState(page, text, state) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, SCREEN, state);
}

test('turning it on', async ({ page, backend }) => {
  await openFeed(page, await createEmptyShop(backend));
  await captureState(page, 'What it shares', 'off');

  await pressControl(page, 'Turn on calendar feed');
  await captureState(page, 'Your link is ready', 'new-link');

  await pressControl(page, /^Google Calendar/);
  await captureState(page, 'Google updates slowly', 'google');
});

test('a feed that is on', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  await account.api.createCalendarFeed(account.shopId);
  await openFeed(page, account);
  await captureState(page, 'Your feed is on', 'on');

  await pressControl(page, 'Get a new link');
  await captureState(page, 'Get a new link?', 'replace');
  await pressControl(page, 'Keep my link');

  await pressControl(page, 'Turn off');
  await captureState(page, 'Turn off your feed?', 'turn-off');
  await failRequests(page, 'DELETE', FEED_PATH);
  await pressControl(page, 'Turn off feed');
  await captureState(page, "Couldn't turn off", 'save-failed');
  await pressControl(page, 'Keep it on');

  await page.context().setOffline(true);
  await captureState(page, "You're offline.", 'offline');
});

test('saving', async ({ page, backend }) => {
  await stallRequests(page, 'POST', FEED_PATH);
  await openFeed(page, await createEmptyShop(backend));
  await pressControl(page, 'Turn on calendar feed');
  await page.locator('[aria-busy="true"]').waitFor();
  await captureScreen(page, SCREEN, 'saving');
});

test('no staff profile', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  const { api, shopId } = account;
  const [staffMember] = (await api.listStaff(shopId)).items;
  await api.deleteStaffMember(shopId, staffMember.id);
  await openFeed(page, account);
  await captureState(page, 'No schedule of your own', 'no-staff-profile');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', FEED_PATH);
  await openFeed(page, await createEmptyShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, SCREEN, 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', FEED_PATH);
  await openFeed(page, await createEmptyShop(backend));
  await captureState(page, "Couldn't load your calendar feed", 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await openFeed(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'What it shares')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN);

  await pressControl(page, 'Turn on calendar feed');
  await expect(getVisibleText(page, 'Your link is ready')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN, 'crowded-new-link');

  await pressControl(page, /^Google Calendar/);
  await expect(getVisibleText(page, 'Send to my computer')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN, 'crowded-google');
});
