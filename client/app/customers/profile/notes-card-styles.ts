import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  // The button's touch target provides the space at the top.
  card: { paddingTop: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  action: { justifyContent: 'flex-end' },
}));
