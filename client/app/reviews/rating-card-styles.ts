import { createStyles, spacing } from '@/theme';

/** With less room than this, the bars move under the average. */
const MIN_DISTRIBUTION_WIDTH = 150;

export const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  average: { alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  distribution: { flexGrow: 1, flexBasis: MIN_DISTRIBUTION_WIDTH, gap: 3 },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  notes: {
    gap: 6,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.fill,
  },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteText: { flex: 1 },
}));
