import { describe, expect, it } from 'vitest';
import {
  canActForStaff,
  canManageRole,
  hasMinimumRole,
  isLastOwner,
} from './permissions';
import { ROLES } from './schemas/account';

describe('hasMinimumRole', () => {
  it.each([
    ['owner', ['owner', 'manager', 'staff']],
    ['manager', ['manager', 'staff']],
    ['staff', ['staff']],
  ])('gives the role %s the rights of %j', (role, expected) => {
    const member = { role, staffId: null };

    expect(ROLES.filter((minimum) => hasMinimumRole(member, minimum))).toEqual(
      expected,
    );
  });
});

describe('canActForStaff', () => {
  it.each([
    { role: 'owner', staffId: null },
    { role: 'manager', staffId: 'ben' },
    { role: 'staff', staffId: 'ana' },
  ])('lets $role with staffId $staffId act for Ana', (member) => {
    expect(canActForStaff(member, 'ana')).toBe(true);
  });

  it.each(['ben', null])(
    'stops staff with staffId %s acting for Ana',
    (staffId) => {
      expect(canActForStaff({ role: 'staff', staffId }, 'ana')).toBe(false);
    },
  );
});

describe('canManageRole', () => {
  it.each([
    ['owner', ['owner', 'manager', 'staff']],
    ['manager', ['manager', 'staff']],
    ['staff', []],
  ])('lets the role %s manage %j', (role, expected) => {
    const member = { role, staffId: null };

    expect(ROLES.filter((managed) => canManageRole(member, managed))).toEqual(
      expected,
    );
  });
});

describe('isLastOwner', () => {
  const memberships = [
    { id: 'ana', role: 'owner' },
    { id: 'ben', role: 'manager' },
  ];

  it('is true for the only owner', () => {
    expect(isLastOwner(memberships, 'ana')).toBe(true);
  });

  it('is false for one of two owners', () => {
    const secondOwner = { id: 'cleo', role: 'owner' };

    expect(isLastOwner([...memberships, secondOwner], 'ana')).toBe(false);
  });

  it('is false for a manager', () => {
    expect(isLastOwner(memberships, 'ben')).toBe(false);
  });
});
