import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  form: { gap: spacing.xxl },
  portrait: { alignItems: 'center' },
  field: { gap: spacing.sm },
}));
