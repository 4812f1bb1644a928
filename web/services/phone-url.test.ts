import { describe, expect, it } from 'vitest';
import { getPhoneUrl } from './phone-url';

describe('getPhoneUrl', () => {
  it('removes punctuation', () => {
    expect(getPhoneUrl('(971) 555-0100')).toBe('tel:9715550100');
  });

  it('removes the trunk prefix of an international number', () => {
    expect(getPhoneUrl('+44 (0)20 7946 0958')).toBe('tel:+442079460958');
  });

  it('keeps the trunk prefix of a national number', () => {
    expect(getPhoneUrl('(0)20 7946 0958')).toBe('tel:02079460958');
  });

  it('omits an extension', () => {
    expect(getPhoneUrl('971-555-0100 ext. 12')).toBe('tel:9715550100');
  });
});
