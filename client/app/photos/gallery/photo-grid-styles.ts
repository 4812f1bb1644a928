import { createStyles, radius, spacing } from '@/theme';

/** Half the gap between two tiles. Padding, unlike `gap`, lets a cell be exactly a third wide. */
const CELL_PADDING = spacing.xs;

export const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  coverCell: { width: '100%', padding: CELL_PADDING },
  frame: { aspectRatio: 1 },
  coverFrame: { aspectRatio: 3 / 2 },
  tile: {
    flex: 1,
    borderRadius: radius.control,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  label: { marginTop: 6, marginBottom: spacing.xs },
}));
