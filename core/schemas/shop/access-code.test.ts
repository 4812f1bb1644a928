import { describe, expect, it } from 'vitest';
import { listIssues } from '../../test/schema-fixtures';
import { createAccessCodeSchema, updateAccessCodeSchema } from './access-code';

describe('createAccessCodeSchema', () => {
  it('measures a code without its spaces, in upper case', () => {
    const request = { label: '', code: ' summer - club 7 ' };

    expect(createAccessCodeSchema.parse(request).code).toBe('SUMMER-CLUB7');
  });

  it.each([
    ['A B C D E', 'code too_small'],
    ['ABCDEFGHIJKLM', 'code too_big'],
    ['CAFÉ-CLUB', 'code code_characters'],
    ['100%HAIR', 'code code_characters'],
  ])('refuses the code %s', (code, expectedIssue) => {
    expect(listIssues(createAccessCodeSchema, { label: '', code })).toEqual([
      expectedIssue,
    ]);
  });
});

describe('updateAccessCodeSchema', () => {
  it('drops uses', () => {
    expect(updateAccessCodeSchema.parse({ uses: 0 })).toStrictEqual({});
  });
});
