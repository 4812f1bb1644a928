import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
