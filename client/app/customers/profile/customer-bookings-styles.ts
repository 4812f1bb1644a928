import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.lg,
    paddingBottom: 2,
  },
}));
