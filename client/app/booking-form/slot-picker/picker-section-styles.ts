import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  section: { gap: spacing.sm, paddingBottom: spacing.xs },
}));
