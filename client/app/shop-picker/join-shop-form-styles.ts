import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  intro: { gap: spacing.xs, paddingTop: spacing.sm },
  title: { marginTop: spacing.sm },
}));
