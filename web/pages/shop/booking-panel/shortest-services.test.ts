import { describe, expect, it } from 'vitest';
import { listShortestServices } from './shortest-services';

const balayage = {
  durationMin: 120,
  staffIds: ['maya', 'theo'],
  startTimes: [],
};

describe('listShortestServices', () => {
  it('lists one service when everyone performs the shortest', () => {
    const trim = {
      durationMin: 15,
      staffIds: ['maya', 'theo'],
      startTimes: [],
    };

    expect(listShortestServices([balayage, trim])).toEqual([trim]);
  });

  it('keeps a longer service for a person who performs no shorter one', () => {
    const trim = { durationMin: 15, staffIds: ['theo'], startTimes: [] };

    expect(listShortestServices([balayage, trim])).toEqual([balayage, trim]);
  });

  const yoga = { durationMin: 30, staffIds: ['theo'], startTimes: [{}] };

  it('does not let a short class stand in for other services', () => {
    expect(listShortestServices([balayage, yoga])).toEqual([balayage]);
  });

  it('lists every class of a shop that has only classes', () => {
    const pilates = { ...yoga, durationMin: 60 };

    expect(listShortestServices([yoga, pilates])).toEqual([yoga, pilates]);
  });
});
