import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  section: { gap: spacing.xxl, paddingVertical: spacing.lg },
  group: { gap: spacing.sm },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  ranges: { flexGrow: 1 },
}));
