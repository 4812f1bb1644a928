import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  select: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  value: { flex: 1 },
}));
