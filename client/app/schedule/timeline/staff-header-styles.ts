import { createStyles, spacing, TOUCH_TARGET } from '@/theme';
import { AXIS_WIDTH } from './metrics';

export const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  corner: { width: AXIS_WIDTH, alignItems: 'center' },
  viewport: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  cells: { flexDirection: 'row' },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
  },
  name: { flex: 1 },
}));
