import { Formatter } from '@dayline/core';
import { describeLastMessage, formatMessageAge } from './message-text';

describe('describeLastMessage', () => {
  const customer = {
    senderSide: 'customer',
    senderId: 'nora',
    senderName: null,
  };
  const user = { senderSide: 'shop', senderId: 'maya', senderName: 'Maya' };
  const colleague = {
    senderSide: 'shop',
    senderId: 'theo',
    senderName: 'Theo',
  };

  it.each([
    ['Hi! On my way', { ...customer, text: 'Hi!\n\nOn my way' }],
    ['Photo', { ...customer, text: '' }],
    ['You: See you', { ...user, text: 'See you' }],
    ['Theo: See you', { ...colleague, text: 'See you' }],
  ])('returns "%s"', (expected, message) => {
    expect(describeLastMessage(message, 'maya')).toBe(expected);
  });
});

describe('formatMessageAge', () => {
  const formatter = new Formatter({
    locale: 'en-US',
    uses24HourClock: true,
    timezone: 'America/New_York',
  });

  it.each([
    ['2027-06-07T13:30:00.000Z', '09:30'],
    ['2027-06-07T03:30:00.000Z', 'Yesterday'],
    ['2027-06-01T13:30:00.000Z', 'Jun 1'],
    ['2026-06-07T13:30:00.000Z', 'Jun 7, 2026'],
  ])('formats %s as "%s"', (createdAt, expected) => {
    expect(formatMessageAge({ createdAt }, '2027-06-07', formatter)).toBe(
      expected,
    );
  });
});
