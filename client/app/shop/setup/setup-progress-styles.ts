import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
}));
