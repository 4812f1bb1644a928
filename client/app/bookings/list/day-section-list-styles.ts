import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1 },
  sectionHeader: {
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: 2,
    backgroundColor: colors.background,
  },
  item: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
