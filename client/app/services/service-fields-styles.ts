import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  capacity: { paddingVertical: spacing.xs, paddingRight: spacing.sm },
  capacityText: { flex: 1 },
}));
