import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  // Cancels the space around the label, and keeps the touch target.
  button: { marginVertical: -spacing.sm },
}));
