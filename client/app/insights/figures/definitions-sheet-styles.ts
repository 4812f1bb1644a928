import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  figure: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.fill,
  },
  breakdown: { marginTop: spacing.xs },
}));
