import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  list: { gap: spacing.md },
  // As tall as a `WarningLine`, so that the sheet does not move when one replaces it.
  summary: { marginTop: spacing.xs },
}));
