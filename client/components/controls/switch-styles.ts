import { createStyles, radius, TOUCH_TARGET } from '@/theme';

const THUMB_SIZE = 24;
const TRACK_PADDING = 3;

export const THUMB_TRAVEL = 20;

export const useStyles = createStyles((colors) => ({
  // The default is `flex-start`, which ignores the alignment of the row.
  systemSwitch: { alignSelf: 'center' },
  touchTarget: { justifyContent: 'center', minHeight: TOUCH_TARGET },
  disabled: { opacity: 0.35 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.switchThumb,
  },
}));
