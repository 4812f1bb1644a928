import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  bar: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  gutters: { paddingHorizontal: GUTTER },
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER },
  searchScope: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: GUTTER,
  },
}));
