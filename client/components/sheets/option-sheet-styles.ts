import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  search: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  list: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
}));
