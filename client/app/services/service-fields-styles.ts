import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  capacity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  capacityText: { flex: 1 },
  staffChips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
