import { createStyles, GUTTER, spacing } from '@/theme';
import { AXIS_WIDTH } from './timeline/metrics';

export const useStyles = createStyles((colors) => ({
  skeleton: {
    flex: 1,
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: 0,
  },
  cards: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.md },
  timeline: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    overflow: 'hidden',
    marginHorizontal: -GUTTER,
    padding: spacing.sm,
    paddingLeft: AXIS_WIDTH,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
