import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  skeleton: { gap: spacing.xxl },
  skeletonField: { gap: spacing.sm },
}));
