import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  noteText: { flexShrink: 1 },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  skeletonLines: { flex: 1, gap: spacing.sm },
}));
