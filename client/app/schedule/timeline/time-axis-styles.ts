import { createStyles, radius } from '@/theme';
import { AXIS_WIDTH } from './metrics';

const ROW_HEIGHT = 20;

export const useStyles = createStyles((colors) => ({
  // Centred on its `top`.
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    marginTop: -ROW_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hourLabel: { width: AXIS_WIDTH, paddingRight: 6, fontSize: 11 },
  hidden: { opacity: 0 },
  hourLine: {
    flex: 1,
    height: 1,
    backgroundColor: colors.border,
    opacity: 0.7,
  },
  badge: {
    width: AXIS_WIDTH - 4,
    height: ROW_HEIGHT,
    marginLeft: 4,
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  now: { backgroundColor: colors.alert },
  target: { backgroundColor: colors.primary },
  badgeLabel: { fontSize: 11 },
}));
