import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  photo: { width: 220, borderRadius: radius.card },
  unsentPhoto: { aspectRatio: 1, opacity: 0.6 },
  caption: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  senderName: { maxWidth: '82%', paddingHorizontal: spacing.xs },
  failure: { paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  action: { paddingHorizontal: spacing.lg },
}));
