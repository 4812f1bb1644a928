import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  figure: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.fill,
  },
}));
