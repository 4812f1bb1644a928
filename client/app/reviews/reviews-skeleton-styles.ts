import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  list: { paddingHorizontal: 0, paddingTop: spacing.md },
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 10 },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
}));
