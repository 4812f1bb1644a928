import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  code: { letterSpacing: 2 },
}));
