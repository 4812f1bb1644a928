import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  skeleton: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 66,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
