import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { dependencies } from '../test/test-server';
import { redactError, reportError } from './errors';

const SECRET = 'hunter2';

describe('reportError', () => {
  it('answers a write to a read-only PostgreSQL with unavailable', async () => {
    const { database, logger } = dependencies;
    const error = await database
      .execute('set transaction read only; delete from shops')
      .catch((error) => error);

    expect(reportError(logger, error, {}).code).toBe('unavailable');
  });
});

describe('redactError', () => {
  it("replaces PostgreSQL's message by its code", async () => {
    const error = await dependencies.database
      .execute(sql`select ${SECRET}::uuid`)
      .catch(redactError);

    expect(error.message).toBe(
      'DatabaseError code=22P02 routine=string_to_uuid',
    );
  });

  it.each([
    ['the message of a TypeError', new TypeError(SECRET)],
    ['a message that looks like a frame', new RangeError(`\n    at ${SECRET}`)],
    ['a thrown string', SECRET],
  ])('drops %s', (_name, thrownValue) => {
    expect(redactError(thrownValue).stack).not.toContain(SECRET);
  });

  it('keeps the frames of the error', () => {
    const createTypeError = () => new TypeError(SECRET);

    expect(redactError(createTypeError()).stack).toMatch(
      /^TypeError\n +at createTypeError/,
    );
  });

  it('keeps the message of a plain Error', () => {
    expect(redactError(new Error('Expected 1 row')).message).toBe(
      'Expected 1 row',
    );
  });
});
