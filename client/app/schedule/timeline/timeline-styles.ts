import { createStyles } from '@/theme';
import { AXIS_WIDTH, GRID_INSET, TRAILING_INSET } from './metrics';

export const useStyles = createStyles((colors) => ({
  timeline: { flex: 1, backgroundColor: colors.card },
  content: { paddingVertical: GRID_INSET },
  viewport: { marginLeft: AXIS_WIDTH },
  viewportContent: { paddingRight: TRAILING_INSET },
}));
