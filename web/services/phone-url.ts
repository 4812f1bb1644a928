/** Stops at the first letter, so that an extension or a remark is not dialed. */
const NUMBER_PATTERN = /\+?\s*\(?\d[\d\s()./\u2010-\u2015-]*/;

/** The "(0)" of "+44 (0)20 7946 0958". */
const TRUNK_PREFIX_PATTERN = /^(\+[^(]*)\(0\)/;

/** Returns the `tel:` URL of a number as the shop typed it. core's `toDialString` would add libphonenumber to the page. */
export function getPhoneUrl(phone: string): string {
  const [typedNumber = ''] = NUMBER_PATTERN.exec(phone) ?? [];
  const dialString = typedNumber
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(/[^\d+]/g, '');
  return `tel:${dialString}`;
}
