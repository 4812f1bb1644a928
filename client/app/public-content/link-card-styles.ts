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
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  url: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
}));
