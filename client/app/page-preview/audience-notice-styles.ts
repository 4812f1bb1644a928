import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  message: { flexShrink: 1 },
}));
