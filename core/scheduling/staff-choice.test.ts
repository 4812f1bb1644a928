import { describe, expect, it } from 'vitest';
import { listBookableStaff, resolveStaffMember } from './staff-choice';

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

describe('resolveStaffMember', () => {
  const ana = { id: 'ana' };
  const ben = { id: 'ben' };

  it('returns the member that staffId names', () => {
    expect(resolveStaffMember([ana, ben], 'ben')).toBe(ben);
  });

  it.each([null, 'cleo'])('returns Anyone for staffId %s', (staffId) => {
    expect(resolveStaffMember([ana, ben], staffId)).toBeNull();
  });

  it('returns the only member although none is chosen', () => {
    expect(resolveStaffMember([ana], null)).toBe(ana);
  });
});
