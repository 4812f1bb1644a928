import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  // Lines the icon up with the card's padding, and keeps its touch target.
  removeButton: { marginHorizontal: -spacing.md },
}));
