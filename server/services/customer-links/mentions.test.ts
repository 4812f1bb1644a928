import { describe, expect, it } from 'vitest';
import { mentionsContact } from './mentions';

const contact = {
  name: 'Zoë A. Ava',
  phone: '+12125550123',
  email: 'za@example.com',
};

describe('mentionsContact', () => {
  it.each(['ZOE’s fringe', 'Call (212) 555-0123', 'Mail ZA@example.com'])(
    'finds them in "%s"',
    (text) => {
      expect(mentionsContact(text, contact)).toBe(true);
    },
  );

  it('ignores an initial, and a name inside another word', () => {
    expect(mentionsContact('A slot was available', contact)).toBe(false);
  });

  it('finds a name in a script without spaces', () => {
    expect(mentionsContact('谢谢王芳光临', { ...contact, name: '王芳' })).toBe(
      true,
    );
  });
});
