import { createStyles, spacing } from '@/theme';

export const MAX_BAR_HEIGHT = 112;

export const useStyles = createStyles((colors) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  plot: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: MAX_BAR_HEIGHT + spacing.sm,
  },
  tooltipLine: { flex: 1, width: 2, backgroundColor: colors.border },
  bar: {
    width: '74%',
    minHeight: 3,
    borderRadius: 6,
    backgroundColor: colors.chartBar,
  },
  selectedBar: { backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.controlBorder },
  futureBar: { backgroundColor: colors.fill },
  // Wider than a month's column, which it overflows on both sides.
  axisLabel: { width: 36, pointerEvents: 'none' },
}));
