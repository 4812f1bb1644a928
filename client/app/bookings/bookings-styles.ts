import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  pushOffer: {
    marginHorizontal: GUTTER,
    marginVertical: spacing.sm,
  },
}));
