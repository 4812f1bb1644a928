import { expect, it } from 'vitest';
import { validateMessageDraft } from './message-draft';
import { paragraphSchema } from '../schemas/fields';

it('refuses a blank draft without an error message', () => {
  expect(validateMessageDraft(' \n')).toEqual({
    canSend: false,
    errorMessage: null,
  });
});

it('says how many characters are over the limit', () => {
  expect(validateMessageDraft('a'.repeat(2003)).errorMessage).toContain(
    'Remove 3 characters',
  );
});

it.each([2000, 2001])('agrees with paragraphSchema on %i emoji', (count) => {
  const draft = '💇'.repeat(count);

  expect(validateMessageDraft(draft).canSend).toBe(
    paragraphSchema.safeParse(draft).success,
  );
});
