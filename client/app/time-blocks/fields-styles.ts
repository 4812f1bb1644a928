import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  group: { gap: spacing.md },
}));
