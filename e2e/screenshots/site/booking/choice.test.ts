import {
  createBookableShop,
  occupyDay,
  occupySlot,
} from '../../../support/features/bookable-shop';
import { test } from '../../../support/fixtures';
import { failRequests, stallRequests } from '../../../support/network';
import { addSamplePhotos } from '../../../support/features/photos';
import { createCrowdedShop, createSeededShop } from '../../../support/shops';
import { captureSitePage } from '../../../support/site/pages';
import {
  chooseService,
  chooseTime,
  getOption,
} from '../../../support/site/booking';
import { captureCrowdedPage } from '../../../support/site/states';

test('sample salon', async ({ sitePage, backend }) => {
  await createSeededShop(backend);
  await sitePage.goto('/book/juniper-studio/services');
  await sitePage.getByText('Choose a service').waitFor();
  await captureSitePage(sitePage, 'service-step', 'default');

  await chooseService(sitePage, 'Cut and finish');
  await getOption(sitePage, 'Thursday').check();
  await sitePage.getByRole('radio', { name: /AM$/ }).last().check();
  await captureSitePage(sitePage, 'time-step', 'default');

  await sitePage.getByRole('button', { name: 'Choose a date' }).click();
  await sitePage.getByLabel('Sunday, Jan 24, closed').waitFor();
  await captureSitePage(sitePage, 'time-step', 'month');

  await sitePage.keyboard.press('Escape');
  await sitePage.context().setOffline(true);
  await sitePage.getByText("You're offline").waitFor();
  await captureSitePage(sitePage, 'time-step', 'offline');

  await sitePage.getByRole('link', { name: 'Back' }).click();
  await sitePage.getByText('Choose a service').waitFor();
  await captureSitePage(sitePage, 'service-step', 'offline');
});

test('services of one person, and none', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend);
  await sitePage.goto(`/book/${shop.slug}/services?staff=${shop.theoId}`);
  await sitePage.getByText('With Theo').waitFor();
  await captureSitePage(sitePage, 'service-step', 'one-person');

  await shop.api.deleteService(shop.shopId, shop.haircutId);
  await shop.api.deleteService(shop.shopId, shop.classId);
  await sitePage.goto(shop.timePath);
  await sitePage.getByText('That service is no longer offered').waitFor();
  await captureSitePage(sitePage, 'service-step', 'empty');
});

test('unavailable times', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend);
  await occupySlot(shop);
  await occupyDay(shop, '2027-01-09');
  await sitePage.goto(shop.detailsPath);
  await sitePage.getByText('That time was just taken').waitFor();
  await captureSitePage(sitePage, 'time-step', 'taken');

  await getOption(sitePage, 'Saturday').check();
  await sitePage.getByText('Next free day:').waitFor();
  await captureSitePage(sitePage, 'time-step', 'full');

  await getOption(sitePage, 'Sunday').check();
  await sitePage.getByText('Next free day:').waitFor();
  await captureSitePage(sitePage, 'time-step', 'closed');
});

test('times that do not load', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend);
  await stallRequests(sitePage, 'GET', /slots$/);
  await sitePage.goto(shop.timePath);
  await getOption(sitePage, 'Anyone').waitFor();
  await captureSitePage(sitePage, 'time-step', 'loading');

  await failRequests(sitePage, 'GET', /slots$/);
  await sitePage.reload();
  await sitePage.getByText("Couldn't load the free times").waitFor();
  await captureSitePage(sitePage, 'time-step', 'load-failed');
});

test('crowded', async ({ sitePage, backend }) => {
  const account = await createCrowdedShop(backend);
  await addSamplePhotos(account, [{ kind: 'shop' }]);
  const { slug } = await account.api.publishShop(account.shopId);
  await sitePage.goto(`/book/${slug}/services`);
  const bookLink = sitePage.getByRole('link', { name: /^Book / });
  await bookLink.waitFor();
  await captureCrowdedPage(sitePage, 'service-step');

  await bookLink.click();
  await getOption(sitePage, 'Stylist 7').check();
  await getOption(sitePage, '12:00 PM').check();
  await captureCrowdedPage(sitePage, 'time-step');

  await chooseTime(sitePage);
  await captureCrowdedPage(sitePage, 'details-step');
});

test.describe(() => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a class, seen from another timezone', async ({ sitePage, backend }) => {
    const { slug, classId } = await createBookableShop(backend);
    await sitePage.goto(`/book/${slug}/time?service=${classId}&party=2`);
    await getOption(sitePage, '2:00 PM').check();
    await captureSitePage(sitePage, 'time-step', 'class');
  });
});
