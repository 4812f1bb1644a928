import { MS_PER_MINUTE } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import {
  closeConversation,
  createConversation,
  createMessagePhoto,
  markRead,
  sendMessage,
  sendMessages,
} from '../../test/fixtures/chat';
import {
  enablePush,
  failEmailsTo,
  findEmailTo,
  registerDevice,
  runJobs,
} from '../../test/fixtures/notifications';
import { createShop } from '../../test/fixtures/shops';

/** Returns a conversation whose booking has been announced. */
async function startConversation() {
  const conversation = await createConversation();
  await runJobs();
  return conversation;
}

function runJobsAfterMinutes(minuteCount) {
  return runJobs(minuteCount * MS_PER_MINUTE);
}

function sendAsShop(conversation, text = 'See you at 3') {
  return sendMessage(conversation.owner, conversation, { text });
}

function readAsCustomer(conversation, { createdAt }) {
  return markRead(conversation.customer, conversation, createdAt);
}

describe('an unread message', () => {
  it.each([
    ['owner', 'customer'],
    ['customer', 'owner'],
  ])(
    'of the %s is emailed to the %s after 5 minutes',
    async (sender, recipient) => {
      const conversation = await startConversation();
      await sendMessage(conversation[sender], conversation, {
        text: 'Hi\nthere',
      });

      expect(await runJobsAfterMinutes(3)).toEqual([]);
      expect(await runJobsAfterMinutes(2)).toMatchObject([
        {
          to: conversation[recipient].user.email,
          text: expect.stringContaining('> Hi\n> there'),
        },
      ]);
    },
  );

  it('is emailed without the messages of another conversation', async () => {
    const conversation = await startConversation();
    await sendAsShop(await startConversation(), 'Your test result');
    await sendAsShop(conversation);

    const emails = await runJobsAfterMinutes(5);

    const { text } = findEmailTo(emails, conversation.customer);
    expect(text).not.toContain('Your test result');
  });

  it('is not emailed once it is read', async () => {
    const conversation = await startConversation();
    await readAsCustomer(conversation, await sendAsShop(conversation));

    expect(await runJobsAfterMinutes(5)).toEqual([]);
  });

  it('is not emailed if it is read during an SMTP outage', async () => {
    const conversation = await startConversation();
    const message = await sendAsShop(conversation);
    const outage = failEmailsTo(conversation.customer.user.email);
    await runJobsAfterMinutes(5);
    await readAsCustomer(conversation, message);
    outage.mockRestore();

    expect(await runJobsAfterMinutes(5)).toEqual([]);
  });

  it('is not emailed to the customer of a closed conversation', async () => {
    const conversation = await startConversation();
    await sendAsShop(conversation);
    await closeConversation(conversation);

    expect(await runJobsAfterMinutes(5)).toEqual([]);
  });

  it('is not emailed to a member who wrote it about their own booking', async () => {
    const shop = await createShop();
    const conversation = await createConversation({
      shop,
      customer: shop.owner,
    });
    await runJobs();
    await sendMessage(shop.owner, conversation, { side: 'shop' });

    expect(await runJobsAfterMinutes(5)).toEqual([]);
  });

  it('gets its own 5 minutes after an earlier one was read', async () => {
    const conversation = await startConversation();
    await readAsCustomer(conversation, await sendAsShop(conversation));
    await runJobsAfterMinutes(4);
    await sendAsShop(conversation);

    expect(await runJobsAfterMinutes(1)).toEqual([]);
    expect(await runJobsAfterMinutes(4)).toHaveLength(1);
  });

  it('that follows an email gets another', async () => {
    const conversation = await startConversation();
    await sendAsShop(conversation);
    await runJobsAfterMinutes(5);
    await sendAsShop(conversation, 'One more thing');

    expect(await runJobsAfterMinutes(5)).toMatchObject([
      { text: expect.stringContaining('> One more thing') },
    ]);
  });
});

describe('a burst', () => {
  it('over several minutes gives one email', async () => {
    const conversation = await startConversation();
    await sendAsShop(conversation, 'First');
    await runJobsAfterMinutes(3);
    await sendAsShop(conversation, 'Second');

    expect(await runJobsAfterMinutes(2)).toMatchObject([
      { text: expect.stringMatching(/> First.*> Second/s) },
    ]);
    expect(await runJobsAfterMinutes(10)).toEqual([]);
  });

  it('whose checks run concurrently gives one email', async () => {
    const conversation = await startConversation();
    await sendMessages(conversation.owner, conversation, 12);

    expect(await runJobs(5 * MS_PER_MINUTE, { concurrency: 4 })).toMatchObject([
      { subject: '12 new messages from Studio Mia' },
    ]);
  });
});

describe('the push of a message', () => {
  async function listPushes(sendTestMessage) {
    const { notifications } = await enablePush();
    const conversation = await startConversation();
    await registerDevice(conversation.owner, 'owner-token');
    await sendTestMessage(conversation);
    await runJobs();
    return notifications;
  }

  function sendAsCustomer(conversation, fields) {
    return sendMessage(conversation.customer, conversation, fields);
  }

  it('is sent at once', async () => {
    expect(await listPushes(sendAsCustomer)).toMatchObject([
      {
        title: 'Ava Chen · Studio Mia',
        message: 'See you at 3',
        data: { subject: 'message', conversationId: expect.any(String) },
      },
    ]);
  });

  it('is sent although a member has already read the message', async () => {
    const pushes = await listPushes(async (conversation) => {
      const { createdAt } = await sendAsCustomer(conversation);
      await markRead(conversation.owner, conversation, createdAt);
    });

    expect(pushes).toHaveLength(1);
  });

  it('is not sent for a message of the shop', async () => {
    expect(await listPushes(sendAsShop)).toEqual([]);
  });

  it('names a photo that has no text', async () => {
    const pushes = await listPushes(async (conversation) => {
      const { id: photoId } = await createMessagePhoto(conversation);
      await sendAsCustomer(conversation, { text: '', photoId });
    });

    expect(pushes).toMatchObject([{ message: '📷 Photo' }]);
  });

  it('stays under 4 KB for the longest text', async () => {
    const [push] = await listPushes((conversation) =>
      sendAsCustomer(conversation, { text: '💇'.repeat(2000) }),
    );

    expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
  });
});
