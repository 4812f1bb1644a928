import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  field: { gap: spacing.sm },
}));
