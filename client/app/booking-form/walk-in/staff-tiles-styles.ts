import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 230,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.tones.primary.background,
  },
  busy: {
    borderColor: colors.disabledFill,
    backgroundColor: colors.disabledFill,
  },
  texts: { flexShrink: 1 },
}));
