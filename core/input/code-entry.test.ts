import { expect, it } from 'vitest';
import { getNextCode } from './code-entry';

it('keeps only the digits of pasted text', () => {
  expect(getNextCode('', 'Your code is 481 902')).toBe('481902');
});

it('drops digits after the sixth', () => {
  expect(getNextCode('', '48190277')).toBe('481902');
});

it('starts a new code with a digit typed after a complete one', () => {
  expect(getNextCode('481902', '4819027')).toBe('7');
});

it('replaces a partial code with a complete one pasted after it', () => {
  expect(getNextCode('48', '48481902')).toBe('481902');
});

it('deletes the last digit of a complete code', () => {
  expect(getNextCode('481902', '48190')).toBe('48190');
});
