import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.tones.primary.background,
  },
  texts: { flex: 1, gap: 2 },
}));
