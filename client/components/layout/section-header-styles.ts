import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 32,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
}));
