/** ESLint rules against code that works in the browser preview and fails on a phone. */

const ZERO_TYPES = new Set(['number', '0']);

/** `count && <Badge />` renders a bare `0`, which a phone refuses outside `Text`. React skips an empty string. */
const noLeakedNumber = {
  meta: {
    messages: {
      leak: 'A 0 here would be rendered outside Text. Compare the number.',
    },
  },
  create(context) {
    const { program, getTypeAtLocation } = context.sourceCode.parserServices;
    const checker = program.getTypeChecker();
    return {
      'LogicalExpression[operator="&&"][right.type=/^JSX/]'({ left }) {
        const type = getTypeAtLocation(left);
        const canBeZero = (type.isUnion() ? type.types : [type]).some(
          (member) => ZERO_TYPES.has(checker.typeToString(member)),
        );
        if (canBeZero) context.report({ node: left, messageId: 'leak' });
      },
    };
  },
};

/** Expo's types add these to React Native's styles. */
const WEB_STYLES =
  'animation.*|backdropFilter|background(?!Color).*|cursor|grid[A-Z].*|outline|overflow[XY]|overscrollBehavior.*|textIndent|textOverflow|touchAction|transition.*|userSelect|visibility|whiteSpace|willChange|wordWrap';
const STYLE_KEY =
  'CallExpression[callee.name="createStyles"] Property > ObjectExpression > Property';

const RESTRICTED_SYNTAX = [
  {
    selector: `${STYLE_KEY}[key.name=/^(${WEB_STYLES})$/], ${STYLE_KEY}[value.value=/^(fixed|sticky|block|grid|[\\d.]+(px|r?em|v[hw])|calc.*)$/]`,
    message: 'This style works only in a browser.',
  },
  {
    selector: 'Property[key.name=/^font(Weight|Style)$/]',
    message:
      "Android does not select a loaded font by weight or style. Use one of the theme's fonts.",
  },
  {
    selector: 'Property[key.name=/^shadow(Color|Offset|Opacity|Radius)$/]',
    message: 'Android draws no shadow for this style. Use boxShadow.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|Image|NativeSwitch|ScrollView|Svg|(Flat|Paged|Section)List)$/] > JSXAttribute[name.name=/^aria-/]',
    message:
      'This native component does not translate aria- props. Use the accessibility prop, such as accessibilityLabel.',
  },
  {
    selector: 'JSXOpeningElement[name.name="Modal"]',
    message:
      'iOS drops a Modal that is presented while another is dismissed. Use openSheet.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"]:not([property.name=/^(Collator|DateTimeFormat|NumberFormat)$/])',
    message:
      "Hermes's Intl has only Collator, DateTimeFormat and NumberFormat.",
  },
];

export const phoneLintConfig = {
  files: ['client/**/*.{ts,tsx}'],
  ignores: ['**/*.test.{ts,tsx}', '**/test/**'],
  plugins: { phone: { rules: { 'no-leaked-number': noLeakedNumber } } },
  rules: {
    'phone/no-leaked-number': 'error',
    'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    // The DOM types declare these.
    'no-restricted-globals': [
      'error',
      'crypto',
      'document',
      'localStorage',
      'location',
      'navigator',
      'sessionStorage',
      'window',
    ],
  },
};
