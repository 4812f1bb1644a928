import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER },
}));
