import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { gap: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 40,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
