import { darkColors, lightColors } from './colors';

const WCAG_AA_RATIO = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS_BY_SURFACE = {
  background: ['heading', 'body', 'secondary', 'primary', 'danger', 'site'],
  card: ['heading', 'body', 'secondary', 'primary', 'danger', 'site'],
  fill: ['heading', 'body', 'secondaryOnFill'],
  segmentTrack: ['body'],
  selectedSegment: ['heading'],
  primary: ['onPrimary'],
  danger: ['onDanger'],
  alert: ['onAlert'],
  inverse: ['onInverse', 'inversePrimary', 'inverseDanger'],
  site: ['onSite'],
  media: ['onMedia'],
};

function listTextPairs(colors) {
  return [
    ...Object.entries(TEXT_TOKENS_BY_SURFACE).flatMap(([surface, tokens]) =>
      tokens.map((token) => [
        `${token} on ${surface}`,
        colors[token],
        colors[surface],
      ]),
    ),
    ...colors.brandGradient.flatMap((stop) => [
      [`onBrand on ${stop}`, colors.onBrand, stop],
      [`onBrandSecondary on ${stop}`, colors.onBrandSecondary, stop],
    ]),
    ...Object.entries(colors.tones).flatMap(
      ([tone, { foreground, background }]) => [
        [`${tone} on its tint`, foreground, background],
        [`body on the ${tone} tint`, colors.body, background],
      ],
    ),
  ];
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_scheme, colors) => {
  it.each(listTextPairs(colors))(
    '%s meets WCAG AA',
    (_pair, textColor, surfaceColor) => {
      expect(getContrastRatio(textColor, surfaceColor)).toBeGreaterThanOrEqual(
        WCAG_AA_RATIO,
      );
    },
  );
});
