import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  bar: { marginHorizontal: -GUTTER },
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER },
}));
