import { createStyles, radius, spacing } from '@/theme';

/** With less room than this for the name, the badge wraps to its own line. */
const MIN_NAME_WIDTH = 100;

export const useStyles = createStyles(() => ({
  // The summary has the padding, so that a tap at the card's edge counts.
  card: { padding: 0 },
  summary: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
  },
  time: { width: 64, paddingTop: 1 },
  statusBar: {
    width: 3,
    marginVertical: 2,
    marginRight: spacing.md,
    borderRadius: radius.full,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_NAME_WIDTH,
    paddingTop: 1,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: 14,
  },
}));
