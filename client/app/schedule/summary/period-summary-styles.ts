import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
