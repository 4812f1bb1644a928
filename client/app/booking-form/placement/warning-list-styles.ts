import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  list: { gap: spacing.sm },
}));
