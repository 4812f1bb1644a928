import { describe, expect, it } from 'vitest';
import { listBookableStaff } from './staff-choice';

describe('listBookableStaff', () => {
  it('keeps the active staff members who perform the service', () => {
    const service = { active: true, staffIds: ['ana', 'ben'] };
    const staff = [
      { id: 'ana', active: true },
      { id: 'ben', active: false },
      { id: 'cleo', active: true },
    ];

    expect(listBookableStaff(service, staff)).toEqual([staff[0]]);
  });
});
