import { describe, expect, it } from 'vitest';
import { listIssues, SERVICE_ID, STAFF_ID } from '../../test/schema-fixtures';
import { uploadPhotoSchema } from './photo';

describe('uploadPhotoSchema', () => {
  it.each([
    { kind: 'shop' },
    { kind: 'service', targetId: SERVICE_ID },
    { kind: 'staff', targetId: STAFF_ID },
    { kind: 'work' },
    { kind: 'work', targetId: STAFF_ID },
  ])('accepts %j', (request) => {
    expect(uploadPhotoSchema.parse(request)).toStrictEqual(request);
  });

  it.each(['service', 'staff'])('requires targetId for kind %s', (kind) => {
    expect(listIssues(uploadPhotoSchema, { kind })).toEqual([
      'targetId target_required',
    ]);
  });

  it('refuses targetId for kind shop', () => {
    const request = { kind: 'shop', targetId: STAFF_ID };

    expect(listIssues(uploadPhotoSchema, request)).toEqual([
      'targetId target_forbidden',
    ]);
  });
});
