import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  // The library shifts rows by the dragged row's height, which would leave out a gap.
  content: { gap: 0 },
  item: { paddingBottom: spacing.md },
  dragged: {
    borderRadius: radius.card,
    boxShadow: `0 0 0 2px ${colors.primary}`,
  },
}));
