import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
}));
