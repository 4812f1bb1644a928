import { createStyles, radius, spacing, TOUCH_TARGET } from '@/theme';
import { AXIS_WIDTH } from './metrics';

export const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  corner: { width: AXIS_WIDTH, alignItems: 'center' },
  viewport: {
    flex: 1,
    flexDirection: 'row',
    height: TOUCH_TARGET,
    overflow: 'hidden',
  },
  cells: { flexDirection: 'row' },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
  },
  name: { flex: 1 },
  dateCell: {
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET,
  },
  weekday: { fontSize: 11, lineHeight: 13 },
  dayNumber: {
    minWidth: 24,
    height: 24,
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  todayNumber: { backgroundColor: colors.primary },
}));
