import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  photo: { width: 220, borderRadius: radius.card },
  unsentPhoto: { aspectRatio: 1, opacity: 0.6 },
  caption: {
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  senderName: { flexShrink: 1 },
  failure: { paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
}));
