import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  skeleton: { paddingHorizontal: 0, paddingVertical: 0 },
  consequence: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  consequenceText: { flex: 1 },
}));
