import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { padding: 0 },
  poster: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  qrCode: { overflow: 'hidden', borderRadius: radius.card },
  link: { gap: spacing.lg, padding: spacing.lg },
}));
