import { describe, expect, it } from 'vitest';
import { listIssues } from '../test/schema-fixtures';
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

  it('refuses a duration that is not a multiple of 5', () => {
    const request = { ...service, durationMin: 47 };

    expect(listIssues(createServiceSchema, request)).toEqual([
      'durationMin not_multiple_of',
    ]);
  });
});
