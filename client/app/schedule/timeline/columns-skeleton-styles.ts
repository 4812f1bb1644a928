import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  skeleton: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  column: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
  },
}));
