import { beforeEach, describe, expect, it } from 'vitest';
import {
  createConversation,
  getMessages,
  sendMessages,
} from '../../test/fixtures/chat';
import { readBody, readIds } from '../../test/client';
import { readPageIds } from '../../test/paging';

let conversation;
let messages;

/** Returns each page as indexes of `messages`. */
async function readPageIndexes(query) {
  const path = `/conversations/${conversation.id}/messages`;
  const pages = await readPageIds(conversation.customer, path, {
    limit: 2,
    ...query,
  });
  const ids = messages.map(({ id }) => id);
  return pages.map((page) => page.map((id) => ids.indexOf(id)));
}

beforeEach(async () => {
  conversation = await createConversation();
  messages = await sendMessages(conversation.owner, conversation, 5);
});

describe('GET /conversations/:id/messages', () => {
  it('pages back from the latest message, each page oldest first', async () => {
    expect(await readPageIndexes({})).toEqual([[3, 4], [1, 2], [0]]);
  });

  it('pages back from before', async () => {
    const before = messages[3].createdAt;

    expect(await readPageIndexes({ before })).toEqual([[1, 2], [0]]);
  });

  it('pages forward from after', async () => {
    const after = messages[1].createdAt;

    expect(await readPageIndexes({ after })).toEqual([[2, 3], [4]]);
  });

  it('pages forward between after and before', async () => {
    const query = {
      after: messages[0].createdAt,
      before: messages[4].createdAt,
    };

    expect(await readPageIndexes(query)).toEqual([[1, 2], [3]]);
  });

  it('keeps the direction of a cursor that is sent alone', async () => {
    const { customer } = conversation;
    const query = { after: messages[0].createdAt, limit: 3 };
    const { nextCursor: cursor } = await readBody(
      getMessages(customer, conversation, query),
    );

    const ids = await readIds(getMessages(customer, conversation, { cursor }));

    expect(ids).toEqual([messages[4].id]);
  });

  it('takes a bound with an offset that PostgreSQL refuses', async () => {
    const after = '2030-06-04T11:00:00.003+23:00';

    expect(await readPageIndexes({ after })).toEqual([[4]]);
  });

  it('takes a cursor with such an offset', async () => {
    const sortKey = 'after 2030-06-04T11:00:00.003+23:00';
    const cursor = Buffer.from(sortKey).toString('base64url');

    expect(await readPageIndexes({ cursor })).toEqual([[4]]);
  });

  it.each([
    { after: '1970-01-01T00:00:00.000Z' },
    { after: '0001-01-01T00:00:00Z' },
    { before: '9999-12-31T23:59:59.999Z' },
  ])('selects every message for %j', async (bound) => {
    expect(await readPageIndexes({ ...bound, limit: 5 })).toEqual([
      [0, 1, 2, 3, 4],
    ]);
  });

  it('refuses a bound whose offset takes it past the year 9999', async () => {
    const response = await getMessages(conversation.customer, conversation, {
      before: '9999-12-31T23:59:59-01:00',
    });

    expect(response.body.fieldErrors).toHaveProperty('before');
  });
});
