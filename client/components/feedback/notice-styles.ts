import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
}));
