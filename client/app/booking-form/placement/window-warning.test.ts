import { getWindowWarning } from './window-warning';

const bookingWindow = {
  nowMs: Date.parse('2027-06-07T12:00:00Z'),
  leadTimeMin: 60,
  advanceDays: 60,
};

it.each([
  [45, '45 min'],
  [60, '1 hour'],
  [2880, '2 days'],
])('words a lead time of %i minutes as "%s"', (leadTimeMin, expected) => {
  const { message } = getWindowWarning('2027-06-07T12:30:00Z', {
    ...bookingWindow,
    leadTimeMin,
  });

  expect(message).toContain(`at least ${expected} ahead`);
});

it('names the advance window for a start beyond it', () => {
  const { message } = getWindowWarning('2027-09-01T12:00:00Z', bookingWindow);

  expect(message).toContain('up to 60 days ahead');
});
