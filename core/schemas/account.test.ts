import { describe, expect, it } from 'vitest';
import { listIssues } from '../test/schema-fixtures';
import { verifyCodeSchema } from './account';

describe('verifyCodeSchema', () => {
  const email = 'maya@example.com';

  it('trims a pasted code and keeps its leading zeros', () => {
    const request = verifyCodeSchema.parse({ email, code: ' 004217\n' });

    expect(request.code).toBe('004217');
  });

  it.each([
    ['12345', 'code too_small'],
    ['1234567', 'code too_big'],
    ['12345a', 'code invalid_format'],
    [123456, 'code invalid_type'],
  ])('refuses the code %j', (code, expected) => {
    expect(listIssues(verifyCodeSchema, { email, code })).toEqual([expected]);
  });
});
