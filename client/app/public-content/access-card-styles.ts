import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { gap: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  skeletonLines: { flex: 1, gap: spacing.sm },
}));
