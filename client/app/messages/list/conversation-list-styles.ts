import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  // A virtualised list leaves `gap` out of its measurements, so the rows carry the space.
  content: { gap: 0, paddingTop: 0 },
  item: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
