import { createStyles, GUTTER, spacing } from '@/theme';

/** With less room than this for its text, the offer's button wraps. */
const MIN_OFFER_TEXT_WIDTH = 160;

export const useStyles = createStyles(() => ({
  absenceBar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  memberChip: { flexShrink: 1, minWidth: 96 },
  datesChip: { maxWidth: '62%' },
  summary: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.xs,
  },
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  offerTexts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_OFFER_TEXT_WIDTH },
}));
