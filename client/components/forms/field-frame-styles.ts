import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  field: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
