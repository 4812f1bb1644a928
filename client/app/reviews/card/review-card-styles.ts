import { createStyles, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md },
  hiddenCard: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
    boxShadow: [],
  },
  booking: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
  },
  texts: { flex: 1 },
}));
