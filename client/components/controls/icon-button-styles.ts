import { createStyles, radius, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  raised: { backgroundColor: colors.card, boxShadow: colors.cardShadow },
  filled: { backgroundColor: colors.fill },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.35 },
  disabledPrimary: { backgroundColor: colors.disabledFill },
}));
