import { createStyles, spacing, TOUCH_TARGET, typography } from '@/theme';

export const useStyles = createStyles((colors) => ({
  composer: { flexDirection: 'row', alignItems: 'flex-end' },
  photoButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    // Aligns the icon, rather than its touch target, with the gutter.
    marginLeft: -11,
  },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 124,
    marginRight: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderWidth: 1,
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
