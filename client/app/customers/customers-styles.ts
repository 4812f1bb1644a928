import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  filters: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
}));
