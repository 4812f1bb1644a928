import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
  },
  noticeText: { flex: 1 },
}));
