import { createStyles, radius, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET,
  },
  disabledCell: { opacity: 0.35 },
  band: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    backgroundColor: colors.tones.primary.background,
  },
  rowStartBand: {
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
  },
  rowEndBand: {
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
  firstBand: { left: '50%' },
  lastBand: { right: '50%' },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.full,
  },
  today: { borderColor: colors.primary },
  endpoint: { backgroundColor: colors.primary },
}));
