import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  // Aligns the filled button with the edge of the cards.
  addButton: { marginRight: spacing.sm },
}));
