import { createStyles, GUTTER, spacing } from '@/theme';

export const CARD_HEIGHT = 68;

export const useStyles = createStyles(() => ({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  // A fixed height, so that the timeline's top edge is the same on every date.
  cards: { flexDirection: 'row', gap: spacing.sm, height: CARD_HEIGHT },
}));
