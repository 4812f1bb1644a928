import { describe, expect, it } from 'vitest';
import { listIssues } from '../../test/schema-fixtures';
import { createStaffMemberSchema } from './staff';

describe('createStaffMemberSchema', () => {
  it('requires only displayName', () => {
    expect(listIssues(createStaffMemberSchema, {})).toEqual([
      'displayName invalid_type',
    ]);
  });
});
