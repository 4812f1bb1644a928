import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 60,
    paddingRight: spacing.xxxl,
  },
  range: { flex: 1 },
  heading: { paddingVertical: 14 },
}));
