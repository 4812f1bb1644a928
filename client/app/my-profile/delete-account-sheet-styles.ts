import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  consequence: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  consequenceText: { flex: 1 },
}));
