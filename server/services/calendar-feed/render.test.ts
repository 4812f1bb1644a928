import { expect, it } from 'vitest';
import { parseCalendar } from '../../test/calendar';
import { NOW } from '../../test/time';
import { renderFeed } from './render';

function renderText(text) {
  return renderFeed(text, [
    {
      uid: 'event-1',
      startAt: NOW,
      endAt: NOW,
      title: text,
      descriptionLines: [text],
      isTentative: false,
      revisedAt: NOW,
    },
  ]);
}

it.each(['Cut, colour; "more" \\n', '💇山田'.repeat(30)])(
  'keeps the text %s',
  (text) => {
    expect(parseCalendar(renderText(text)).events).toMatchObject([
      { summary: text, description: text },
    ]);
  },
);

it("escapes the calendar's name", () => {
  expect(renderText('Cut, colour')).toContain('X-WR-CALNAME:Cut\\, colour\r\n');
});

it('starts no property at a line break in a text', () => {
  expect(renderText('Ava\r\nURL:https://example.com')).not.toMatch(/^URL/m);
});
