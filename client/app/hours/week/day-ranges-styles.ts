import { createStyles, radius, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    // Aligns the button's icon, rather than its touch target, with the card's padding.
    marginRight: -spacing.md,
  },
  ranges: { flex: 1, gap: 6 },
  range: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.fill,
  },
  invalidRange: {
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.tones.danger.background,
  },
  disabledRange: { opacity: 0.6 },
}));
