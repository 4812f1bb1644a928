import { Formatter } from '@dayline/core';
import { expect, it } from 'vitest';
import { createMessage } from '../test/fake-chat';
import { listThreadRows } from './thread-rows';
import { INITIAL_THREAD_STATE } from './thread-state';

const formatter = new Formatter({
  locale: 'en-US',
  uses24HourClock: null,
  timezone: 'America/New_York',
});
const FROM_SHOP = { senderSide: 'shop', senderId: 'member-1' };

function listRows(fields) {
  return listThreadRows(
    { ...INITIAL_THREAD_STATE, ...fields },
    'shop',
    formatter,
  );
}

function listMessageRows(fields) {
  return listRows(fields).filter(({ kind }) => kind === 'message');
}

it("starts a day at midnight in the shop's timezone", () => {
  const messages = [
    createMessage(1, { createdAt: '2027-06-08T03:59:00.000Z' }),
    createMessage(2, { createdAt: '2027-06-08T04:00:00.000Z' }),
  ];

  expect(listRows({ messages }).map(({ key }) => key)).toEqual([
    '2027-06-07',
    'id-1',
    '2027-06-08',
    'id-2',
  ]);
});

it.each([
  ['the same sender after 299 s', false, createMessage(299)],
  ['the same sender after 300 s', true, createMessage(300)],
  ['another sender', true, createMessage(1, FROM_SHOP)],
])(
  'before a message of %s, sets endsGroup to %s',
  (_name, endsGroup, nextMessage) => {
    const [row] = listMessageRows({
      messages: [createMessage(0), nextMessage],
    });

    expect(row).toMatchObject({ endsGroup });
  },
);

it.each([
  [1, 'sent'],
  [2, 'read'],
])(
  'with %i of 2 own messages read, marks the last as %s',
  (readCount, receipt) => {
    const rows = listMessageRows({
      messages: [createMessage(1, FROM_SHOP), createMessage(2, FROM_SHOP)],
      readAtBySide: {
        customer: createMessage(readCount).createdAt,
        shop: null,
      },
    });

    expect(rows).toMatchObject([{ receipt: null }, { receipt }]);
  },
);
