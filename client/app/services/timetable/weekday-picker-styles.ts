import { createStyles, TOUCH_TARGET } from '@/theme';

const CELL_PADDING = 2;

export const useStyles = createStyles(() => ({
  // On a 320 pt screen the seven touch targets extend into both gutters.
  week: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: -CELL_PADDING,
  },
  cell: { flex: 1, minWidth: TOUCH_TARGET, padding: CELL_PADDING },
}));
