import { getBookingPath } from '@dayline/core';
import { getVisibleText, pressControl } from '../../support/app';
import { signIn } from '../../support/backend';
import { CUSTOMER } from '../../support/features/bookable-shop';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { test } from '../../support/fixtures';
import { openPreview } from '../../support/features/reviews';
import { createLongName } from '../../support/shops';
import { getOption } from '../../support/site/booking';
import { captureSitePage, openSiteAs } from '../../support/site/pages';
import {
  CLASS_START_AT,
  createTimetabledShop,
} from '../../support/site/timetabled-shop';

/** Opens late today and on Sunday morning, and closes for two days. */
async function addSpecialHours({ api, shopId }) {
  for (const [date, openMin, closeMin] of [
    ['2027-01-08', 540, 1260],
    ['2027-01-10', 600, 840],
  ]) {
    await api.replaceDateHours(shopId, {
      staffId: null,
      date,
      ranges: [{ openMin, closeMin }],
    });
  }
  await api.createDayOff(shopId, {
    startDate: '2027-01-18',
    endDate: '2027-01-19',
    label: 'Painting',
  });
}

test("the site's timetable and special hours", async ({
  sitePage,
  backend,
}) => {
  const shop = await createTimetabledShop(backend);
  await addSpecialHours(shop);
  await sitePage.goto(`/book/${shop.slug}`);
  await sitePage.getByText(/until 9\sPM/).waitFor();
  await pressControl(sitePage, 'Braiding class');
  await sitePage.getByText('Every week').waitFor();
  await captureSitePage(sitePage, 'shop', 'timetable');
  await pressControl(sitePage, 'Close');

  await captureSitePage(sitePage, 'shop', 'special-hours', { fullPage: true });
});

test("the site's class picker", async ({ sitePage, backend }) => {
  const shop = await createTimetabledShop(backend);
  await sitePage.goto(shop.classPath);
  await getOption(sitePage, '10:00').check();
  await captureSitePage(sitePage, 'time-step', 'timetable');

  await getOption(sitePage, 'Monday').check();
  await sitePage.getByText('Next class:').waitFor();
  await captureSitePage(sitePage, 'time-step', 'no-class');

  await sitePage.goto(
    `${shop.classPath}&staff=${shop.mayaId}&party=3&date=2027-01-12`,
  );
  await sitePage.getByText('Next class:').waitFor();
  await captureSitePage(sitePage, 'time-step', 'no-room');
});

test('rescheduling a class on the site', async ({ sitePage, backend }) => {
  const { slug, classId } = await createTimetabledShop(backend);
  const customer = await signIn(backend, CUSTOMER.email);
  const { id } = await customer.api.createCustomerBooking(
    { slug },
    {
      serviceId: classId,
      startAt: CLASS_START_AT,
      customerName: CUSTOMER.name,
    },
  );
  await openSiteAs(sitePage, customer, getBookingPath(id, 'reschedule'));
  await getOption(sitePage, '6:00').check();
  await captureSitePage(sitePage, 'reschedule', 'class');
});

test("the preview's timetable and special hours", async ({ page, backend }) => {
  const shop = await createTimetabledShop(backend);
  await addSpecialHours(shop);
  await openPreview(page, shop);
  await pressControl(page, /^Braiding class/);
  await getVisibleText(page, 'Every week').waitFor();
  await captureScreen(page, 'page-preview', 'timetable');
  await pressControl(page, 'Close');

  await pressControl(page, 'About', 'tab');
  await getVisibleText(page, 'Jan 19').scrollIntoViewIfNeeded();
  await captureScreen(page, 'page-preview', 'special-hours');
});

test('a crowded timetable in the preview', async ({ page, backend }) => {
  const shop = await createTimetabledShop(backend);
  await shop.api.updateStaffMember(shop.shopId, shop.theoId, {
    displayName: createLongName('Theodora'),
  });
  await openPreview(page, shop);
  await pressControl(page, /^Braiding class/);
  await getVisibleText(page, 'Every week').waitFor();
  await captureCrowdedScreen(page, 'page-preview', 'crowded-timetable');
});
