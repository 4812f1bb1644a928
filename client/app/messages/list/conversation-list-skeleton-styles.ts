import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  list: { gap: spacing.md, paddingTop: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 10 },
}));
