import { createBookableShop } from '../../support/bookable-shop';
import { expect, test } from '../../support/fixtures';
import { failRequests } from '../../support/network';
import { getOption } from '../../support/site/booking';

test('a failed load is repeated without a press', async ({
  sitePage,
  backend,
}) => {
  await failRequests(sitePage, 'GET', /slots$/);
  await sitePage.goto((await createBookableShop(backend)).timePath);
  await sitePage.getByText("Couldn't load the free times").waitFor();
  await sitePage.unrouteAll();

  await sitePage.clock.fastForward('00:10');

  await expect(getOption(sitePage, '2:00 PM')).toBeVisible();
});
