import { createStyles } from '@/theme';
import { AXIS_WIDTH, GRID_INSET, TRAILING_INSET } from './metrics';

export const useStyles = createStyles((colors) => ({
  timeline: { flex: 1, backgroundColor: colors.card },
  content: { paddingVertical: GRID_INSET },
  columns: { marginLeft: AXIS_WIDTH },
  columnsContent: { paddingRight: TRAILING_INSET },
}));
