import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  cause: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.fill,
  },
  causeText: { flex: 1 },
}));
