import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  skeleton: { paddingTop: 14, paddingBottom: 0 },
  card: { flexDirection: 'row', gap: spacing.md },
  time: { width: 52, gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
}));
