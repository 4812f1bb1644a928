import { MS_PER_DAY, MS_PER_MINUTE } from '@dayline/core';
import { describe, expect, it } from 'vitest';
import {
  createConversation,
  createMessagePhoto,
  postMessagePhoto,
  sendMessage,
} from '../../test/fixtures/chat';
import { listJobs, runJobs } from '../../test/fixtures/notifications';
import { getPhotoFile } from '../../test/fixtures/photos';
import { listPhotoFiles } from '../../test/test-server';

describe('a chat image that no message shows', () => {
  it('is kept for a day', async () => {
    const conversation = await createConversation();
    const { url } = await createMessagePhoto(conversation);

    await runJobs(MS_PER_DAY - 10 * MS_PER_MINUTE);

    expect((await getPhotoFile(url, conversation.customer)).status).toBe(200);
  });

  it('has its files deleted after a day', async () => {
    await createMessagePhoto(await createConversation());

    await runJobs(MS_PER_DAY);

    expect(await listPhotoFiles()).toEqual([]);
  });

  it('is deleted without a later one', async () => {
    const conversation = await createConversation();
    await createMessagePhoto(conversation);
    await runJobs(MS_PER_DAY / 2);
    const { url } = await createMessagePhoto(conversation);

    await runJobs(MS_PER_DAY / 2);

    expect((await getPhotoFile(url, conversation.customer)).status).toBe(200);
  });

  it('is kept for a day from a retry of its upload', async () => {
    const conversation = await createConversation();
    const fields = { clientId: 'draft-1' };
    const { url } = await createMessagePhoto(conversation, fields);
    await runJobs(MS_PER_DAY / 2);
    await postMessagePhoto(conversation.customer, conversation, fields);

    await runJobs(MS_PER_DAY / 2);

    expect((await getPhotoFile(url, conversation.customer)).status).toBe(200);
  });

  it('is stored again by a retry after its deletion', async () => {
    const conversation = await createConversation();
    const fields = { clientId: 'draft-1' };
    await createMessagePhoto(conversation, fields);
    await runJobs(MS_PER_DAY);

    const retry = await postMessagePhoto(
      conversation.customer,
      conversation,
      fields,
    );

    expect(retry.status).toBe(201);
  });
});

it('keeps a chat image that a message shows, and completes its job', async () => {
  const conversation = await createConversation();
  const { id: photoId, url } = await createMessagePhoto(conversation);
  await sendMessage(conversation.customer, conversation, { photoId });

  await runJobs(MS_PER_DAY);

  const tasks = (await listJobs()).map((job) => job.task_identifier);
  expect(tasks).not.toContain('remove_unsent_photo');
  expect((await getPhotoFile(url, conversation.owner)).status).toBe(200);
});
