import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  // The margin cancels the space around the button's label, and keeps its touch target.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
  text: { flex: 1 },
}));
