import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.tones.warning.background,
  },
  warningText: { flex: 1 },
}));
