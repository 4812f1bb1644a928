import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  calendar: { padding: spacing.xs },
  group: { gap: spacing.md },
  rangeFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  usualHours: { flexShrink: 1, paddingVertical: spacing.sm },
}));
