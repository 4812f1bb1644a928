import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  content: { gap: spacing.sm },
  skeleton: { paddingHorizontal: 0, paddingVertical: 0 },
}));
