import { expect, test } from '../../support/fixtures';
import { captureSitePage } from '../../support/site/pages';

test('link of a team email', async ({ sitePage }) => {
  await sitePage.goto('/open?subject=booking');

  await expect(
    sitePage.getByRole('link', { name: 'Open Dayline' }),
  ).toHaveAttribute('href', 'dayline://open?subject=booking');
  await captureSitePage(sitePage, 'open-app', 'default');
});
