import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  summary: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
}));
