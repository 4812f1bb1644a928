import { describeOutcome } from './outcome';

it('does not count a past booking among those to fix', () => {
  const report = {
    createdCount: 2,
    updatedCount: 0,
    skippedRows: [{ code: 'not_upcoming' }, { code: 'slot_taken' }],
  };

  const { message } = describeOutcome(report, 'bookings', {
    formatNumber: String,
  });

  expect(message).toMatch(/^Fix 1 booking /);
});
