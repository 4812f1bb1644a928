import {
  createBookableShop,
  occupyDay,
} from '../../../support/features/bookable-shop';
import { expect, test } from '../../../support/fixtures';
import { failRequests } from '../../../support/network';
import { chooseService, getOption } from '../../../support/site/booking';

test('Anyone is first and selected', async ({ sitePage, backend }) => {
  await sitePage.goto((await createBookableShop(backend)).timePath);

  await expect(sitePage.getByRole('radio').first()).toHaveAccessibleName(
    'Anyone',
  );
  await expect(getOption(sitePage, 'Anyone')).toBeChecked();
});

test('a preselected staff member narrows the services and stays selected', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  await sitePage.goto(`/book/${shop.slug}/services?staff=${shop.theoId}`);
  await expect(sitePage.getByRole('link', { name: /^Book / })).toHaveCount(1);

  await chooseService(sitePage, 'Haircut');

  await expect(getOption(sitePage, 'Theo')).toBeChecked();
});

test('it opens on the first free day, also months ahead', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend, { advanceDays: 120 });
  await shop.api.createDayOff(shop.shopId, {
    startDate: '2027-01-08',
    endDate: '2027-04-05',
    label: '',
  });

  await sitePage.goto(shop.timePath);

  await expect(getOption(sitePage, 'Tuesday, Apr 6')).toBeChecked();
});

test('a full day offers the next free one, past a closed day', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  await occupyDay(shop, '2027-01-09');
  await sitePage.goto(`${shop.timePath}&staff=${shop.theoId}`);
  await expect(getOption(sitePage, 'Sunday, Jan 10, closed')).toBeVisible();

  await getOption(sitePage, 'Saturday, Jan 9, no free times').check();
  await sitePage
    .getByRole('button', { name: 'Next free day: Mon, Jan 11' })
    .click();

  await expect(getOption(sitePage, 'Monday, Jan 11')).toBeChecked();
});

test('the month picker and the weeks end with the booking window', async ({
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend, { advanceDays: 32 });
  await sitePage.goto(shop.timePath);

  await sitePage.getByRole('button', { name: 'Choose a date' }).click();
  await sitePage.getByLabel('Next month').click();
  await expect(sitePage.getByLabel('Next month')).toBeDisabled();
  await sitePage.getByRole('button', { name: 'Tuesday, Feb 9' }).click();

  await expect(getOption(sitePage, 'Tuesday, Feb 9')).toBeChecked();
  await expect(getOption(sitePage, 'Wednesday, Feb 10')).toBeDisabled();
  await expect(sitePage.getByLabel('Next week')).toBeDisabled();
});

test('Try again loads the times after a failure', async ({
  sitePage,
  backend,
}) => {
  await failRequests(sitePage, 'GET', /slots$/);
  await sitePage.goto((await createBookableShop(backend)).timePath);
  await sitePage.getByText("Couldn't load the free times").waitFor();
  await sitePage.unrouteAll();

  await sitePage.getByRole('button', { name: 'Try again' }).click();

  await expect(getOption(sitePage, '2:00 PM')).toBeVisible();
});

const INVALID_PARAMETERS = [
  ['service', 'unknown', 'Choose a service'],
  ['start', 'soon', 'Choose a time'],
  ['start', '2026-12-01T18:00:00.000Z', 'Choose a time'],
];

for (const [name, value, expectedTitle] of INVALID_PARAMETERS) {
  test(`a details address with ${name}=${value} opens "${expectedTitle}"`, async ({
    sitePage,
    backend,
  }) => {
    const shop = await createBookableShop(backend);
    const url = new URL(shop.detailsPath, backend.siteUrl);
    url.searchParams.set(name, value);

    await sitePage.goto(url.href);

    await expect(sitePage.getByRole('heading', { level: 1 })).toHaveText(
      expectedTitle,
    );
  });
}

test('a browser with an invalid language tag gets US dates', async ({
  sitePage,
  backend,
}) => {
  await sitePage.addInitScript(() =>
    Object.defineProperty(navigator, 'language', { value: 'en-US@posix' }),
  );
  await sitePage.goto((await createBookableShop(backend)).timePath);

  await sitePage.getByRole('button', { name: 'Choose a date' }).click();

  await expect(sitePage.getByLabel('Sunday, Jan 24, closed')).toBeVisible();
});
