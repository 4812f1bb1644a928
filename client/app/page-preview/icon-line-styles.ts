import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  line: { flexDirection: 'row', gap: spacing.sm },
  // Beside the first line of the text.
  icon: { paddingTop: 2 },
  text: { flex: 1 },
}));
