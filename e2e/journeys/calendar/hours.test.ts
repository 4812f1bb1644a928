import { getVisibleText, launchApp, pressControl } from '../../support/app';
import { createBookableShop } from '../../support/features/bookable-shop';
import { expect, test } from '../../support/fixtures';
import { pickTime, pressCalendarAction } from '../../support/features/hours';
import { getOption } from '../../support/site/booking';

async function pickSunday(page) {
  await pressControl(page, /^Date:/);
  await pressControl(page, 'Sunday, Jan 10');
}

test('a Sunday opening and a time block decide what the site offers', async ({
  page,
  sitePage,
  backend,
}) => {
  const shop = await createBookableShop(backend);
  await launchApp(page, shop);

  await pressCalendarAction(page, /^Change opening hours/);
  await pickSunday(page);
  await pickTime(page, /^Opens/, '11 AM');
  await pickTime(page, /^Closes/, '2 PM');
  await pressControl(page, 'Theo works these hours', 'switch');
  await pressControl(page, 'Save hours');
  await expect(getVisibleText(page, 'Hours saved')).toBeVisible();

  await pressCalendarAction(page, /^Block time/);
  await pickSunday(page);
  await pickTime(page, /^Starts/, 'PM', '12 PM', '0 minutes');
  await pressControl(page, '1 h', 'radio');
  await pressControl(page, 'Save time block');
  await expect(getVisibleText(page, 'Time block saved')).toBeVisible();

  await sitePage.goto(shop.timePath);
  await getOption(sitePage, 'Sunday, Jan 10').click();

  await expect(getOption(sitePage, '1:00 PM')).toBeVisible();
  await expect(sitePage.getByRole('radio', { name: /^\d+:\d\d/ })).toHaveCount(
    2,
  );
  await expect(getOption(sitePage, '11:00 AM')).toBeVisible();
});
