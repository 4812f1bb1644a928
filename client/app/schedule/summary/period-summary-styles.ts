import { createStyles, GUTTER, spacing } from '@/theme';

export const CARD_HEIGHT = 76;

export const useStyles = createStyles(() => ({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  // Fixed, so that the timeline's top edge is the same on every date.
  cardSlot: { height: CARD_HEIGHT },
  compactCardSlot: { height: 66 },
}));
