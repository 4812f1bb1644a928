import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  hero: {
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxl,
    paddingTop: 44,
    // The form's rounded corners overlap the last `radius.sheet` points.
    paddingBottom: 40 + radius.sheet,
  },
  texts: { gap: spacing.sm },
}));
