import { createStyles, radius, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    maxWidth: 260,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withAvatar: { gap: spacing.sm, paddingLeft: 6 },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.tones.primary.background,
  },
  label: { flexShrink: 1 },
}));
