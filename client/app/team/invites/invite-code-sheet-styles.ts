import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  codeBox: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderColor: colors.tones.primary.border,
    borderRadius: radius.card,
    backgroundColor: colors.tones.primary.background,
  },
  code: { letterSpacing: 3 },
}));
