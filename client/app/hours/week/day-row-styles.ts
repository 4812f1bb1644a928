import { createStyles, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(() => ({
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  stackedRow: { paddingBottom: spacing.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
  },
  remainingWidth: { flex: 1 },
  // Centres the label in the column of the ranges.
  closed: { marginRight: TOUCH_TARGET - spacing.md, textAlign: 'center' },
}));
