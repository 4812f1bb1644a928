import { createStyles, fonts, radius, spacing } from '@/theme';

export const AVATAR_SIZE = 48;

export const useStyles = createStyles((colors) => ({
  // The summary has the padding, so that a tap at the card's edge counts.
  card: { padding: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  booking: { flexDirection: 'row', paddingBottom: spacing.xs },
  service: { flexShrink: 1 },
  date: { flexShrink: 0 },
  unreadAge: { fontFamily: fonts.semibold, color: colors.primary },
  unreadPreview: { fontFamily: fonts.semibold, color: colors.heading },
  failedPreview: { color: colors.danger },
  unreadCount: {
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
