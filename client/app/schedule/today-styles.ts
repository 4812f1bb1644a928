import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  timezoneNote: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
}));
