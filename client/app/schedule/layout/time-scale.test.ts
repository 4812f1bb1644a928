import { MS_PER_MINUTE } from '@dayline/core';
import { createTimeScale, getSpan } from './time-scale';

function createInterval(startMin, endMin) {
  return { startMs: startMin * MS_PER_MINUTE, endMs: endMin * MS_PER_MINUTE };
}

function listSpans(blocks) {
  const scale = createTimeScale(createInterval(0, 480), blocks);
  return blocks.map((block) => getSpan(scale, block));
}

it('sizes blocks in proportion to their duration', () => {
  expect(listSpans([createInterval(0, 45), createInterval(60, 180)])).toEqual([
    { top: 0, height: 60 },
    { top: 80, height: 160 },
  ]);
});

it('gives consecutive 5-minute blocks a touch target each', () => {
  expect(listSpans([createInterval(0, 5), createInterval(5, 10)])).toEqual([
    { top: 0, height: 44 },
    { top: 44, height: 44 },
  ]);
});

it('keeps a long block aligned with a short block that ends with it', () => {
  const [long, short] = listSpans([
    createInterval(0, 60),
    createInterval(50, 60),
  ]);

  expect(long.top + long.height).toBe(short.top + short.height);
});

it('stretches no time after a short block', () => {
  const [, later] = listSpans([createInterval(0, 5), createInterval(5, 65)]);

  expect(later.height).toBe(80);
});

it('clips an interval to the range', () => {
  const scale = createTimeScale(createInterval(60, 120), []);

  expect(getSpan(scale, createInterval(0, 480))).toEqual({
    top: 0,
    height: 80,
  });
});
