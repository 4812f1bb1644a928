import { expect, it } from 'vitest';
import { escapeCell, unescapeCell } from './cells';

const ESCAPED_TEXTS = [
  '=1+1',
  '+12025550101',
  '-2',
  '@SUM(A1)',
  '=1+1\nNote',
  "'=1+1",
  '0171234',
  '491712345678',
];
const PLAIN_TEXTS = ['', 'Ava', "'t Hart", '1+1=2', '5550101'];

it.each(ESCAPED_TEXTS)('prefixes %j with an apostrophe', (text) => {
  expect(escapeCell(text)).toBe(`'${text}`);
});

it.each(PLAIN_TEXTS)('leaves %j as it is', (text) => {
  expect(escapeCell(text)).toBe(text);
});

it.each([...ESCAPED_TEXTS, ...PLAIN_TEXTS])('restores %j', (text) => {
  expect(unescapeCell(escapeCell(text))).toBe(text);
});
