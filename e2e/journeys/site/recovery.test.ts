import { createBookableShop } from '../../support/features/bookable-shop';
import { expect, test } from '../../support/fixtures';
import { failRequests } from '../../support/network';
import { getOption } from '../../support/site/booking';

test('a shop that failed to load appears by itself', async ({
  sitePage,
  backend,
}) => {
  await failRequests(sitePage, 'GET', /^\/public\/shops/);
  await sitePage.goto((await createBookableShop(backend)).timePath);
  await sitePage.getByText("Couldn't load this shop").waitFor();
  await sitePage.unrouteAll();

  await sitePage.clock.fastForward('00:10');

  await expect(getOption(sitePage, '2:00 PM')).toBeVisible();
});
