import { ApiError } from '@dayline/core';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { eraseCustomer } from '@/test/fake-server/routes/customer';
import { readStorage, relaunchApp } from '@/test/offline';
import { fillField, openTab, pressControl, setOnline } from '@/test/render-app';
import {
  createShopWithConversation,
  findConversationRow,
  openThread,
} from '@/test/screens/open-messages';

const DRAFT_TEXT = 'See you at 3';

async function storeDraft(bookingFields = {}) {
  const { shop, conversation } = createShopWithConversation(bookingFields);
  const app = await openThread(shop);
  await fillField('Message', DRAFT_TEXT);
  await waitFor(async () => expect(await readStorage()).toContain(DRAFT_TEXT));
  return { ...app, shop, conversation };
}

async function expectErasedDraft() {
  await waitFor(async () =>
    expect(await readStorage()).not.toContain(DRAFT_TEXT),
  );
}

it('restores a draft after a restart', async () => {
  const { server } = await storeDraft();

  await relaunchApp(server, { isOnline: true });
  await openTab('Messages');
  await userEvent.press(await findConversationRow());

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    DRAFT_TEXT,
  );
});

it('sends a failed message after a restart', async () => {
  const { server, conversation } = await storeDraft();
  jest.spyOn(conversation, 'receiveMessage').mockImplementationOnce(() => {
    throw new ApiError('internal_error', 'Insert failed');
  });
  await pressControl('Send');
  await screen.findByText(/^Not sent/);

  await relaunchApp(server, { isOnline: true });

  await waitFor(() =>
    expect(conversation.messages.at(-1).text).toBe(DRAFT_TEXT),
  );
});

it('erases a draft once it is sent', async () => {
  await storeDraft();

  await pressControl('Send');

  await expectErasedDraft();
});

it('erases a draft on sign-out', async () => {
  await storeDraft();
  await pressControl('Back');
  await openTab('Shop');
  await pressControl('My profile');

  await pressControl('Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });
  await pressControl('Sign out');

  await expectErasedDraft();
});

it('erases a draft on a 403', async () => {
  const { server, device } = await storeDraft();
  await setOnline(device, false);

  server.shops = [];
  await setOnline(device, true);

  await expectErasedDraft();
});

it("erases the draft of an erased customer's conversation at launch", async () => {
  const { server, shop, conversation } = await storeDraft({
    status: 'cancelled_by_customer',
  });
  eraseCustomer(shop, conversation.booking.customerProfileId);

  await relaunchApp(server, { isOnline: true });

  await expectErasedDraft();
});
