import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  totals: {
    paddingHorizontal: GUTTER,
    paddingTop: 2,
    paddingBottom: spacing.sm,
  },
}));
