import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  switcher: { paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
}));
