import { describe, expect, it } from 'vitest';
import { listShortestServices } from './shortest-services';

const balayage = { durationMin: 120, staffIds: ['maya', 'theo'] };

describe('listShortestServices', () => {
  it('lists one service when everyone performs the shortest', () => {
    const trim = { durationMin: 15, staffIds: ['maya', 'theo'] };

    expect(listShortestServices([balayage, trim])).toEqual([trim]);
  });

  it('keeps a longer service for a person who performs no shorter one', () => {
    const trim = { durationMin: 15, staffIds: ['theo'] };

    expect(listShortestServices([balayage, trim])).toEqual([balayage, trim]);
  });
});
