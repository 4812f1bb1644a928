import {
  closeSetupChecklist,
  fillField,
  getVisibleText,
  launchApp,
  pressControl,
  pressMenuAction,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import {
  bookClass,
  CLASS_ATTENDEES,
  openClass,
} from '../../support/features/classes';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createCrowdedShop, createUnbookedShop } from '../../support/shops';

const SCREEN = 'class-attendees';

async function launchClass(page, backend, attendees, time?) {
  const account = await createUnbookedShop(backend);
  await bookClass(account, attendees, time);
  await launchApp(page, account);
  await openClass(page, attendees.length);
}

async function openCancelSheet(page) {
  await pressControl(page, 'More actions');
  await pressMenuAction(page, 'Cancel class');
  await expect(getVisibleText(page, 'Cancel this class?')).toBeVisible();
}

test('with attendees', async ({ page, backend }) => {
  await launchClass(page, backend, CLASS_ATTENDEES);
  await captureScreen(page, SCREEN, 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, SCREEN, 'offline');

  await page.context().setOffline(false);
  await captureCrowdedScreen(page, SCREEN, 'large-text');
});

test('messaging everyone', async ({ page, backend }) => {
  await launchClass(page, backend, CLASS_ATTENDEES);
  await pressControl(page, 'Message everyone');
  await fillField(page, 'Message', 'Please bring a comb and two hair ties.');
  await captureScreen(page, SCREEN, 'message');

  await failRequests(page, 'POST', /classes/);
  await pressControl(page, 'Send to 2 people');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, SCREEN, 'save-failed');

  await stallRequests(page, 'POST', /classes/);
  await pressControl(page, 'Retry');
  await page.locator('[aria-busy="true"]').waitFor();
  await captureScreen(page, SCREEN, 'saving');
});

test('cancelling', async ({ page, backend }) => {
  await launchClass(page, backend, CLASS_ATTENDEES);
  await openCancelSheet(page);
  await pressControl(page, 'Teacher unavailable', 'radio');
  await captureScreen(page, SCREEN, 'cancel');

  await pressControl(page, 'Cancel class');
  await expect(getVisibleText(page, 'Cancelled: Braiding class')).toBeVisible();
  await captureScreen(page, SCREEN, 'unreached');

  await pressControl(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, SCREEN, 'cancelled');
});

test('full and started', async ({ page, backend }) => {
  const attendees = [
    ...CLASS_ATTENDEES,
    { customerName: 'Omar Haddad' },
    { customerName: '' },
  ];
  await launchClass(page, backend, attendees, '10:00');
  await captureScreen(page, SCREEN, 'full');

  await pressControl(page, 'Mark everyone completed');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, SCREEN, 'complete');
});

test('with nobody booked', async ({ page, backend }) => {
  await launchClass(page, backend, []);
  await captureScreen(page, SCREEN, 'empty');

  await openCancelSheet(page);
  await captureScreen(page, SCREEN, 'cancel-empty');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const { api, shopId } = account;
  const [service] = (await api.listServices(shopId)).items;
  await api.updateService(shopId, service.id, { capacity: 50 });
  await launchApp(page, account);
  await closeSetupChecklist(page);
  await openClass(page, 1);
  await captureCrowdedScreen(page, SCREEN);

  await pressControl(page, 'Message everyone');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureCrowdedScreen(page, SCREEN, 'crowded-message');

  await pressControl(page, 'Close');
  await openCancelSheet(page);
  await captureCrowdedScreen(page, SCREEN, 'crowded-cancel');
});
