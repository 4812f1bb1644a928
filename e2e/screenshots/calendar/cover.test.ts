import { getVisibleText, launchApp, pressControl } from '../../support/app';
import { createBookableShop } from '../../support/features/bookable-shop';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { openCover } from '../../support/features/cover';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createCrowdedShop, createUnbookedShop } from '../../support/shops';

const PATH_PATTERN = /\/reassignments$/;

/** Today Maya has three haircuts, of which no colleague is free for the last, and tomorrow a class that only she teaches. */
async function createAbsenceShop(backend) {
  const shop = await createBookableShop(backend);
  const { api, shopId, haircutId, classId, theoId } = shop;
  const [maya] = (await api.listStaff(shopId)).items;
  const imani = await api.createStaffMember(shopId, {
    displayName: 'Imani',
    title: 'Colourist',
    serviceIds: [haircutId],
  });

  function createBooking(staffId, start, customerName, serviceId = haircutId) {
    return api.createBooking(shopId, {
      serviceId,
      staffId,
      startAt: `2027-01-${start}:00-08:00`,
      customerName,
      customerEmail: `${customerName.replace(' ', '.')}@mail.example`,
    });
  }

  await createBooking(maya.id, '08T12:00', 'Nora Whitfield');
  await createBooking(maya.id, '08T13:30', 'Ben Adler');
  await createBooking(maya.id, '08T16:00', 'Ida Novak');
  await createBooking(theoId, '08T16:00', 'Leo Park');
  await createBooking(imani.id, '08T16:00', 'Rosa Diaz');
  for (const name of ['Jo Marsh', 'Kit Lowe', 'Ava Chen']) {
    await createBooking(maya.id, '09T10:00', name, classId);
  }
  return { ...shop, createBooking };
}

async function captureWithText(page, text, state) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, 'cover', state);
}

test('review and apply', async ({ page, backend }) => {
  await openCover(page, await createAbsenceShop(backend), /Maya/);
  await expect(getVisibleText(page, 'Maya has no day off yet')).toBeVisible();
  await captureWithText(page, 'Reassign 2 bookings', 'default');

  await pressControl(page, /^Nora Whitfield: .+ Change$/);
  await captureWithText(page, 'Who is free to cover', 'colleagues');
  await pressControl(page, /Leave as it is/, 'radio');
  await captureWithText(page, 'Reassign 1 booking', 'left-as-is');

  await pressControl(page, 'Add day off');
  await expect(getVisibleText(page, 'Added the day off')).toBeVisible();
  await pressControl(page, 'Reassign 1 booking');
  await captureWithText(page, '1 booking reassigned', 'applied');

  await pressControl(page, 'Today');
  await captureWithText(page, 'When are they away?', 'dates');
  await pressControl(page, 'Tomorrow', 'radio');
  await captureWithText(page, 'No colleague offers', 'class');

  await pressControl(page, 'Maya');
  await pressControl(page, /Theo/, 'radio');
  await captureWithText(page, 'Nothing to cover', 'empty');
});

test('refused, failed, saving and offline', async ({ page, backend }) => {
  const shop = await createAbsenceShop(backend);
  await openCover(page, shop, /Maya/);
  await page.route(
    PATH_PATTERN,
    async (route) => {
      await shop.createBooking(shop.theoId, '08T12:00', 'Sam Ortiz');
      await route.fallback();
    },
    { times: 1 },
  );
  await pressControl(page, 'Reassign 2 bookings');
  await page.getByLabel('Nora Whitfield: Goes to Imani').waitFor();
  await captureWithText(page, 'no longer free', 'refused');

  await failRequests(page, 'POST', PATH_PATTERN);
  await pressControl(page, 'Reassign 2 bookings');
  await captureWithText(page, "Couldn't reassign", 'save-failed');

  await page.context().setOffline(true);
  await captureWithText(page, "You're offline.", 'offline');

  await page.context().setOffline(false);
  await stallRequests(page, 'POST', PATH_PATTERN);
  await pressControl(page, 'Reassign 2 bookings');
  await page.locator('[aria-busy="true"]').waitFor();
  await captureScreen(page, 'cover', 'saving');
});

test('loading and load failed', async ({ page, backend }) => {
  await stallRequests(page, 'GET', PATH_PATTERN);
  await openCover(page, await createBookableShop(backend), /Theo/);
  await page.getByRole('heading', { name: 'Cover an absence' }).waitFor();
  await captureScreen(page, 'cover', 'loading');

  await failRequests(page, 'GET', PATH_PATTERN);
  await pressControl(page, 'Today');
  await pressControl(page, 'Tomorrow', 'radio');
  await captureWithText(page, "Couldn't load their bookings", 'load-failed');
});

/** Opens a class of next month, whose date the app has not loaded ahead. */
async function openLaterClass(page, backend, interceptRequests) {
  const shop = await createBookableShop(backend);
  for (const customerName of ['Jo Marsh', 'Kit Lowe']) {
    await shop.api.createBooking(shop.shopId, {
      serviceId: shop.classId,
      startAt: '2027-02-05T10:00:00-08:00',
      customerName,
    });
  }
  await openCover(page, shop, /Maya/);
  await expect(getVisibleText(page, 'Nothing to cover')).toBeVisible();
  await interceptRequests(page, 'GET', /\/bookings$/);
  await pressControl(page, 'Today');
  await pressControl(page, 'From today on', 'radio');
  await getVisibleText(page, 'Braiding class').click();
  await page.getByRole('heading', { name: 'Class', exact: true }).waitFor();
}

test('a class that is loading', async ({ page, backend }) => {
  await openLaterClass(page, backend, stallRequests);
  await captureScreen(page, 'class-attendees', 'loading');
});

test('a class that failed to load', async ({ page, backend }) => {
  await openLaterClass(page, backend, failRequests);
  await expect(getVisibleText(page, "Couldn't load this class")).toBeVisible();
  await captureScreen(page, 'class-attendees', 'load-failed');
});

test('a teacher with a timetable', async ({ page, backend }) => {
  await openCover(page, await createUnbookedShop(backend), /Imani/);
  await captureWithText(page, 'Only booked classes get cover', 'timetable');

  await pressControl(page, 'Today');
  await pressControl(page, 'From today on', 'radio');
  await captureWithText(page, 'Choose another teacher', 'timetable-handover');
});

test('from Today, for a customer with no email', async ({ page, backend }) => {
  const shop = await createBookableShop(backend);
  await shop.api.createBooking(shop.shopId, {
    serviceId: shop.haircutId,
    staffId: shop.theoId,
    startAt: '2027-01-08T14:00:00-08:00',
    customerName: 'Sam Ortiz',
    customerPhone: '503 555 0142',
  });
  await launchApp(page, shop);
  await pressControl(page, 'Calendar actions');
  await pressControl(page, /Cover an absence/);
  await captureWithText(page, 'Who is away?', 'staff');

  await pressControl(page, /Theo/);
  await pressControl(page, 'Reassign 1 booking');
  await captureWithText(page, 'tell them yourself', 'no-email');
});

test('crowded', async ({ page, backend }) => {
  await openCover(page, await createCrowdedShop(backend), /Stylist 1 /);
  await expect(getVisibleText(page, /^Reassign \d/)).toBeVisible();
  await captureCrowdedScreen(page, 'cover');

  await page
    .getByLabel(/: Goes to /)
    .first()
    .scrollIntoViewIfNeeded();
  await captureCrowdedScreen(page, 'cover', 'crowded-booking');
});
