import { createStyles, radius, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: TOUCH_TARGET,
    paddingVertical: spacing.sm,
  },
  large: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  small: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radius.small,
  },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.tones.primary.background },
  outline: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: 0 },
  danger: { backgroundColor: colors.danger },
  dangerTinted: { backgroundColor: colors.tones.danger.background },
  disabled: {
    backgroundColor: colors.disabledFill,
    borderColor: colors.disabledFill,
  },
  label: { flexShrink: 1 },
}));
