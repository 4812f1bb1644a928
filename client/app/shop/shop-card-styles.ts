import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { padding: 0 },
  cover: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flexShrink: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  shareButton: { paddingHorizontal: spacing.lg },
}));
