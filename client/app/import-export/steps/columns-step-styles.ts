import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  list: { gap: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.md },
}));
