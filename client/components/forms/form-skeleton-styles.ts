import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  form: { gap: spacing.xxl },
  field: { gap: spacing.sm },
}));
