import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  // The button wraps under a summary that leaves it no room.
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  summary: { flexGrow: 1, maxWidth: '100%' },
  details: { flexDirection: 'row', gap: spacing.xs },
  staffName: { flexShrink: 1 },
  total: { flexShrink: 0 },
  button: { flexGrow: 1, minWidth: 128 },
}));
