import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  bar: {
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
}));
