import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  content: { flexGrow: 1, paddingBottom: spacing.md },
  dueCard: {
    marginHorizontal: GUTTER,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingTop: 2,
    paddingBottom: 14,
  },
}));
