import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  pair: { flexDirection: 'row', gap: spacing.md },
  pairedField: { flex: 1 },
  stack: { gap: spacing.xl },
  capacity: { paddingVertical: spacing.xs, paddingRight: spacing.sm },
  capacityText: { flex: 1 },
}));
