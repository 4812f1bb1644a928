import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { paddingVertical: spacing.md },
}));
