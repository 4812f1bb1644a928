import {
  createStyles,
  MAX_FONT_SCALE,
  spacing,
  TOUCH_TARGET,
  typography,
} from '@/theme';

/** The font's own, at the body size. */
const LINE_HEIGHT = 20;
const MAX_LINE_COUNT = 5;
const BORDER_WIDTH = 1;
/** The padding and the border, above and below together. */
const VERTICAL_INSETS = TOUCH_TARGET - LINE_HEIGHT;

export function getSingleLineHeight(fontScale: number): number {
  return (
    LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE.default) + VERTICAL_INSETS
  );
}

export const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: MAX_LINE_COUNT * LINE_HEIGHT + VERTICAL_INSETS,
    paddingHorizontal: spacing.lg,
    paddingVertical: VERTICAL_INSETS / 2 - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.fill,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.fill,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.heading,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalid: { borderColor: colors.danger },
}));
