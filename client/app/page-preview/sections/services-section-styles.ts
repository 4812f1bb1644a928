import { createStyles, radius, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.fill },
  texts: { flex: 1 },
  bookLabel: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.small,
    backgroundColor: colors.tones.blue.background,
  },
}));
