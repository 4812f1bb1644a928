import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
}));
