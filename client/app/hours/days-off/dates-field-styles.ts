import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.card,
  },
  invalidCard: { borderColor: colors.danger },
  summary: {
    marginHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.fill,
  },
}));
