import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  notices: { gap: spacing.sm },
}));
