import { DEFAULT_PAGE_SIZE } from '@dayline/core';
import {
  findConversation,
  openThread,
  scrollThreadTo,
  sendMessages,
} from '../support/features/chat';
import { expect, test } from '../support/fixtures';
import { createSeededShop } from '../support/shops';

test('an older page loads without moving the messages on screen', async ({
  page,
  backend,
}) => {
  const account = await createSeededShop(backend);
  const { id } = await findConversation(account, 'Nora Whitfield');
  const texts = Array.from(
    { length: DEFAULT_PAGE_SIZE },
    (_, index) => `Message ${index}`,
  );
  await sendMessages(backend, account, id, texts);
  let resumeRequest;
  const resumption = new Promise((resolve) => (resumeRequest = resolve));
  await page.route(
    (url) => url.searchParams.has('before'),
    (route) => resumption.then(() => route.continue()),
  );
  const progress = page.getByLabel('Loading more messages');
  const topMessage = page.getByText('Message 0', { exact: true });
  await openThread(page, account, 'Nora Whitfield');
  await scrollThreadTo(page, topMessage);
  await expect(progress).toBeVisible();
  const expectedBox = await topMessage.boundingBox();

  resumeRequest();

  await expect(page.getByText('Looking forward to it!')).toBeAttached();
  await expect(progress).toBeHidden();
  expect(await topMessage.boundingBox()).toEqual(expectedBox);
});
