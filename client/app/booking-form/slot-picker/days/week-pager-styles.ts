import { createStyles, GUTTER } from '@/theme';
import { DAY_TILE_GAP } from './day-tile-styles';

export const useStyles = createStyles(() => ({
  pager: { flexGrow: 0, marginHorizontal: -GUTTER },
  page: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: GUTTER - DAY_TILE_GAP / 2,
  },
}));
