import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepText: { flex: 1 },
}));
