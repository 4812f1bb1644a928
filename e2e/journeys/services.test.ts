import {
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../support/app';
import { dragRow, dropRow, getHandle, moveMouse } from '../support/drag';
import { expect, test } from '../support/fixtures';
import { scrollContainerBy } from '../support/scroll';
import { createSeededShop, createUnbookedShop } from '../support/shops';

async function openServices(page, account) {
  await launchApp(page, account);
  await openTab(page, 'Shop');
  await pressControl(page, /^Services/);
}

async function listServiceNames({ api, shopId }) {
  return (await api.listServices(shopId)).items.map(({ name }) => name);
}

test('an owner drags a service down and back up', async ({ page, backend }) => {
  const account = await createUnbookedShop(backend);
  await openServices(page, account);
  const [first, second, third, ...others] = await listServiceNames(account);

  await dragRow(page, first, third);
  await dropRow(page);
  await expect
    .poll(() => listServiceNames(account))
    .toEqual([second, third, first, ...others]);

  await dragRow(page, first, third);
  await dropRow(page);
  await expect
    .poll(() => listServiceNames(account))
    .toEqual([second, first, third, ...others]);
});

test('a row that was put back drags normally after a scroll', async ({
  page,
  backend,
}) => {
  // The list must scroll, and the drop must be clear of the bottom edge, where it auto-scrolls.
  await page.setViewportSize({ width: 390, height: 560 });
  const account = await createUnbookedShop(backend);
  await openServices(page, account);
  const [first, second, third, fourth, fifth, ...others] =
    await listServiceNames(account);
  await dragRow(page, fourth, fourth);
  await dropRow(page);
  await scrollContainerBy(getHandle(page, fourth), 'y', 180);
  await expect(getHandle(page, second)).not.toBeInViewport();

  await dragRow(page, fourth, fifth);
  await dropRow(page);

  await expect
    .poll(() => listServiceNames(account))
    .toEqual([first, second, third, fifth, fourth, ...others]);
});

test('a swipe between two handles does not move the next held row', async ({
  page,
  backend,
}) => {
  const account = await createUnbookedShop(backend);
  await openServices(page, account);
  const [first] = await listServiceNames(account);
  const box = await getHandle(page, first).boundingBox();
  const gap = { x: box.x + box.width / 2, y: box.y + box.height + 4 };
  await page.mouse.move(gap.x, gap.y);
  await page.mouse.down();
  await moveMouse(page, gap, 200);
  await page.mouse.up();

  await dragRow(page, first, first);
  await dropRow(page);

  await expect.poll(() => getHandle(page, first).boundingBox()).toEqual(box);
});

test('a blocked delete leads to a booking of the service', async ({
  page,
  backend,
}) => {
  await openServices(page, await createSeededShop(backend));
  await pressControl(page, /^Balayage/);
  await pressControl(page, 'Delete service');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Today/ })
    .first()
    .click();

  await expect(getVisibleText(page, 'History')).toBeVisible();
});

test('the delete sheet stays up while its bookings arrive', async ({
  page,
  backend,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openServices(page, await createSeededShop(backend));
  await pressControl(page, /^Balayage/);
  await page.route(/upcoming=true/, async (route) => {
    await getVisibleText(page, 'Delete this service?').waitFor();
    await route.fallback();
  });
  const animationNames = await page.evaluateHandle(() => {
    const names = [];
    addEventListener('animationstart', (event) =>
      names.push(event.animationName),
    );
    return names;
  });

  await pressControl(page, 'Delete service');
  // Hovering waits until the button has stopped moving.
  await getVisibleText(page, 'Turn off service').hover();

  expect(await animationNames.jsonValue()).toEqual(['FadeIn', 'SlideInDown']);
});
