import {
  describeCancellation,
  describeCancellationEmails,
  describeCompletion,
} from './wording';

function createBookings(...statuses) {
  return statuses.map((status) => ({ status }));
}

it.each([
  [['confirmed', 'confirmed'], 'This cancels 2 bookings.'],
  [['pending'], 'This declines 1 request.'],
  [
    ['confirmed', 'pending', 'completed'],
    'This cancels 1 booking and declines 1 request.',
  ],
])('names what cancelling %j loses', (statuses, expected) => {
  expect(describeCancellation(createBookings(...statuses))).toBe(expected);
});

it.each([
  [0, 'Everyone gets an email.'],
  [1, "1 person has no email and won't be told. Everyone else gets one."],
  [2, "2 people have no email and won't be told."],
])(
  'says who is told when %i of 2 have no account',
  (unreachableCount, expected) => {
    expect(describeCancellationEmails(2, unreachableCount)).toBe(expected);
  },
);

it('says that completing leaves requests as they are', () => {
  expect(describeCompletion(createBookings('confirmed', 'pending'))).toMatch(
    /marks 1 booking .* stay as they are\.$/,
  );
});
