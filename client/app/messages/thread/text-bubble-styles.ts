import { createStyles, radius, TOUCH_TARGET } from '@/theme';

const TAIL_RADIUS = 6;

export const useStyles = createStyles((colors) => ({
  bubble: {
    minWidth: TOUCH_TARGET,
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  received: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  own: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
