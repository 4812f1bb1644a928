import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  footer: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.lg,
  },
}));
