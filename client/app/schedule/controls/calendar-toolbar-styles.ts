import { createStyles, GUTTER, radius, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: GUTTER,
  },
  stepper: { flexDirection: 'row', marginRight: 'auto' },
  // Inset, so that a control of 44 pt looks lighter than the header's buttons.
  pill: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radius.full,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
  pillButton: { paddingHorizontal: 10 },
  disabled: { opacity: 0.5 },
}));
