import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  uploads: { paddingBottom: spacing.lg },
}));
