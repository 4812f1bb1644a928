import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  notes: { gap: spacing.xs, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
}));
