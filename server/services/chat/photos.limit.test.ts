import { MS_PER_DAY } from '@dayline/core';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createConversation,
  createMessagePhoto,
  postMessagePhoto,
} from '../../test/fixtures/chat';
import { countStatuses, sendInParallel } from '../../test/client';
import {
  advanceClock,
  executeSql,
  listPhotoFiles,
} from '../../test/test-server';

it("accepts 50 of a customer's 52 simultaneous chat images to two shops", async () => {
  const first = await createConversation();
  const { customer } = first;
  const conversations = [first, await createConversation({ customer })];

  const responses = await sendInParallel(52, (index) =>
    postMessagePhoto(customer, conversations[index % 2]),
  );

  expect(countStatuses(responses)).toEqual({ 201: 50, 429: 2 });
});

describe("at a customer's daily limit", () => {
  const firstUpload = { clientId: 'draft-1' };
  let conversation;

  beforeEach(async () => {
    conversation = await createConversation();
    await createMessagePhoto(conversation, firstUpload);
    await executeSql(
      `update rate_limits set points = 50 where key like 'message_photos%'`,
    );
  });

  function postAsCustomer(fields) {
    return postMessagePhoto(conversation.customer, conversation, fields);
  }

  it('an upload is told the limit and when to retry', async () => {
    expect(await postAsCustomer()).toMatchObject({
      headers: { 'retry-after': '86400' },
      body: {
        code: 'daily_photo_limit_reached',
        message: expect.stringContaining('50 photos'),
      },
    });
  });

  it('an upload leaves no file', async () => {
    const expectedFiles = await listPhotoFiles();

    await postAsCustomer();

    expect(await listPhotoFiles()).toEqual(expectedFiles);
  });

  it('a repeated clientId gets its photo', async () => {
    expect((await postAsCustomer(firstUpload)).status).toBe(200);
  });

  it('the shop can still upload', async () => {
    const response = await postMessagePhoto(conversation.owner, conversation);

    expect(response.status).toBe(201);
  });

  it('an upload succeeds a day later', async () => {
    advanceClock(MS_PER_DAY);

    expect((await postAsCustomer()).status).toBe(201);
  });
});
