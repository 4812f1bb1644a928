import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  notes: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
}));
