import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  container: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  day: { paddingVertical: spacing.sm },
  latestButton: { position: 'absolute', right: GUTTER, bottom: spacing.md },
  empty: { flexGrow: 1 },
}));
