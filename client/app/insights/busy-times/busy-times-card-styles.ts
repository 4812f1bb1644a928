import { createStyles, spacing } from '@/theme';

const CELL_HEIGHT = 24;
const CELL_GAP = 3;
const CELL_RADIUS = 4;

export const useStyles = createStyles(() => ({
  card: { gap: spacing.md },
  texts: { gap: 2 },
  map: { flexDirection: 'row', gap: spacing.sm },
  rows: { gap: CELL_GAP },
  grid: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CELL_GAP,
    height: CELL_HEIGHT,
  },
  cell: { flex: 1, height: CELL_HEIGHT, borderRadius: CELL_RADIUS },
  hourAxis: { flexDirection: 'row', marginTop: 2 },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  swatch: { width: 14, height: 14, borderRadius: CELL_RADIUS },
}));
