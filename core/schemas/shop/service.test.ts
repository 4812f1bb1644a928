import { describe, expect, it } from 'vitest';
import { listIssues, STAFF_ID } from '../../test/schema-fixtures';
import { createServiceSchema } from './service';

describe('createServiceSchema', () => {
  const service = {
    name: 'Haircut',
    priceMinor: 5500,
    durationMin: 45,
    capacity: 1,
    bufferMin: 0,
    staffIds: [],
  };

  it('accepts a service without description and active', () => {
    expect(createServiceSchema.parse(service)).toStrictEqual(service);
  });

  it.each([
    ['on another weekday', { weekday: 2 }, []],
    ['at another time', { startMin: 600 }, []],
    ['that repeats the first', {}, ['startTimes unique_starts']],
    [
      'at midnight of the next date',
      { startMin: 1440 },
      ['startTimes.1.startMin too_big'],
    ],
  ])('judges a second start time %s', (_name, fields, expected) => {
    const startTime = { staffId: STAFF_ID, weekday: 1, startMin: 540 };
    const request = {
      ...service,
      startTimes: [startTime, { ...startTime, ...fields }],
    };

    expect(listIssues(createServiceSchema, request)).toEqual(expected);
  });

  it('refuses a duration that is not a multiple of 5', () => {
    const request = { ...service, durationMin: 47 };

    expect(listIssues(createServiceSchema, request)).toEqual([
      'durationMin not_multiple_of',
    ]);
  });
});
