import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  search: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.md,
  },
  list: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
}));
