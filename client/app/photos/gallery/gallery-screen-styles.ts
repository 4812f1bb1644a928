import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  reorder: { paddingRight: spacing.sm },
}));
