import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  // The button's touch target provides the space at the top.
  card: { paddingTop: 2 },
  header: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'flex-end' },
}));
