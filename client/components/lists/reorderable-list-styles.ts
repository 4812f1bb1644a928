import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  container: { flex: 1 },
  // The library shifts rows by the dragged row's height, which would leave out a gap.
  content: { gap: 0 },
  item: { paddingBottom: spacing.md },
}));
