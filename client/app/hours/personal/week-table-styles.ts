import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  // Ranges that do not fit beside the day move under it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  ranges: { alignItems: 'flex-end', gap: 2 },
}));
