import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  choices: { gap: spacing.sm, paddingHorizontal: GUTTER },
}));
