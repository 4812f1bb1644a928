import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  // Cancels the gap to the next card, so that the button is centred between the two.
  button: { marginBottom: -spacing.md },
}));
