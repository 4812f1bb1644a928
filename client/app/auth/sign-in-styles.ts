import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  // Keeps the light status bar readable when the form scrolls up to it.
  statusBarBackground: { backgroundColor: colors.brandGradient[0] },
  scrollView: { backgroundColor: colors.card },
  form: {
    marginTop: -radius.sheet,
    padding: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
