import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  example: { gap: spacing.xs, paddingVertical: spacing.xl },
  readings: { paddingVertical: 0 },
}));
