import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  skeleton: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.lg,
    overflow: 'hidden',
  },
  inline: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'visible' },
  block: { backgroundColor: colors.border },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
