import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    borderRadius: radius.card,
  },
}));
