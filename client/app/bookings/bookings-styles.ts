import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  pushOffer: {
    marginHorizontal: GUTTER,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
}));
