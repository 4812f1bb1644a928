import { describe, expect, it } from 'vitest';
import { listIssues } from '../../test/schema-fixtures';
import { createReviewSchema, updateReviewSchema } from './review';

describe('createReviewSchema', () => {
  it.each([
    ['rating too_small', { rating: 0 }],
    ['rating too_big', { rating: 6 }],
    ['rating invalid_type', { rating: 4.5 }],
    ['text too_big', { rating: 5, text: 'x'.repeat(2001) }],
  ])('reports %s', (expectedIssue, request) => {
    expect(listIssues(createReviewSchema, request)).toEqual([expectedIssue]);
  });
});

describe('updateReviewSchema', () => {
  it('reads a blank reply as its removal', () => {
    expect(updateReviewSchema.parse({ reply: ' \n' })).toEqual({ reply: null });
  });

  it('leaves an omitted reply out', () => {
    const changes = { hidden: true };

    expect(updateReviewSchema.parse(changes)).toStrictEqual(changes);
  });
});
