import { createStyles, GUTTER, radius, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: GUTTER,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
    boxShadow: colors.cardShadow,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  retry: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
}));
