/** Removes what Node has and a phone lacks, so that the app and its dependencies fail here as they would there. */

const MISSING_MEMBERS = [
  [globalThis, ['crypto', 'WebAssembly']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  // Android has `formatToParts`, and iOS does not.
  [
    Intl.NumberFormat.prototype,
    ['formatRange', 'formatRangeToParts', 'formatToParts'],
  ],
];

for (const [owner, names] of MISSING_MEMBERS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
