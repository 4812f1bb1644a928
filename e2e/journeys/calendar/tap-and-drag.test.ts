import { getVisibleText, launchApp, pressControl } from '../../support/app';
import { expect, test } from '../../support/fixtures';
import { createUnbookedShop } from '../../support/shops';
import {
  dragBlock,
  getBlock,
  getDraggedBlock,
  HOUR_HEIGHT,
  liftBlock,
  swipeFrom,
} from '../../support/features/timeline';

const COLUMN_WIDTH = 104;
const NORA_BLOCK = /^Nora Whitfield/;

/** Opens Today with Nora booked with Maya at 11:00 AM. */
async function openWithBooking(page, backend) {
  const account = await createUnbookedShop(backend);
  const { api, shopId } = account;
  const staff = (await api.listStaff(shopId)).items;
  const services = (await api.listServices(shopId)).items;
  const bookCut = (staffName, time, customerName) =>
    api.createBooking(shopId, {
      serviceId: services.find(({ name }) => name === 'Cut and finish').id,
      staffId: staff.find(({ displayName }) => displayName === staffName).id,
      startAt: `2027-01-08T${time}:00-08:00`,
      customerName,
      overrideWindow: true,
    });
  const { id } = await bookCut('Maya', '11:00', 'Nora Whitfield');
  await launchApp(page, account);
  await pressControl(page, 'Hide summary');
  return { bookCut, getBooking: () => api.getBooking(shopId, id) };
}

test('a booking is dragged to another time and person', async ({
  page,
  backend,
}) => {
  const { getBooking } = await openWithBooking(page, backend);

  await dragBlock(page, getBlock(page, NORA_BLOCK), {
    x: COLUMN_WIDTH,
    y: HOUR_HEIGHT,
  });
  await page.mouse.up();
  await pressControl(page, /^Move (booking|anyway)$/);

  await expect(getBlock(page, /with Theo, 12:00/)).toBeVisible();
  await expect(getDraggedBlock(page)).toHaveCount(0);
  expect(await getBooking()).toMatchObject({ staffName: 'Theo' });
});

test('a refused drop returns the block and says why', async ({
  page,
  backend,
}) => {
  const { bookCut } = await openWithBooking(page, backend);
  await getBlock(page, NORA_BLOCK).waitFor();
  await bookCut('Maya', '12:00', 'Leo Park');
  await getBlock(page, /^Leo Park/).waitFor();

  await dragBlock(page, getBlock(page, NORA_BLOCK), { x: 0, y: HOUR_HEIGHT });
  await page.mouse.up();

  await expect(getVisibleText(page, /^That overlaps Leo Park's/)).toBeVisible();
  await expect(getDraggedBlock(page)).toHaveCount(0);
  await expect(getBlock(page, /^Nora Whitfield.* 11:00/)).toBeVisible();
});

test('a block held at the bottom edge scrolls to the end of the day', async ({
  page,
  backend,
}) => {
  await openWithBooking(page, backend);
  const start = await liftBlock(page, getBlock(page, NORA_BLOCK));
  const { y, height } = await page.getByTestId('timeline').boundingBox();

  await page.mouse.move(start.x, y + height - 2, { steps: 10 });

  await expect(page.getByLabel(/^Chosen time, 6:45/)).toBeInViewport();
});

test('a swipe changes the day and keeps the time in view', async ({
  page,
  backend,
}) => {
  await openWithBooking(page, backend);
  // Today's summary differs from that of other dates, but not in height.
  await pressControl(page, 'Show summary');
  const lunch = getBlock(page, /^Lunch, blocked time for Maya/);
  await lunch.hover();
  const todayBox = await lunch.boundingBox();

  await swipeFrom(page, lunch, 200);

  await expect(page.getByRole('heading', { name: /Jan 7/ })).toBeVisible();
  await expect.poll(() => lunch.boundingBox()).toEqual(todayBox);
});

test('a tap on free time starts a booking with the person and time filled in', async ({
  page,
  backend,
}) => {
  await openWithBooking(page, backend);
  const block = getBlock(page, NORA_BLOCK);
  await block.hover();
  const { x, y } = await block.boundingBox();

  await page.touchscreen.tap(x + COLUMN_WIDTH * 1.5, y + HOUR_HEIGHT + 5);
  const sheet = page.getByRole('dialog', { name: /^Today, 12:00/ });
  await sheet.getByRole('button', { name: 'New booking' }).click();

  await expect(page.getByRole('radio', { name: 'Theo' })).toBeChecked();
  await expect(page.getByRole('radio', { name: /^12:00\sPM/ })).toBeChecked();
});

test('a walk-in scrolls into view', async ({ page, backend }) => {
  await launchApp(page, await createUnbookedShop(backend));

  await pressControl(page, 'Walk-in');
  await pressControl(page, /^Cut and finish/, 'radio');
  await pressControl(page, /^Priya/, 'radio');
  await pressControl(page, 'Start now');

  await expect(getBlock(page, /^Walk-in/)).toBeInViewport({ ratio: 0.9 });
});
