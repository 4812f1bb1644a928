import { createStyles, radius, TOUCH_TARGET } from '@/theme';

const SEGMENT_PADDING = 3;

export const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.segmentTrack,
  },
  segment: { flex: 1, minHeight: TOUCH_TARGET, padding: SEGMENT_PADDING },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.control - SEGMENT_PADDING,
  },
  selected: {
    backgroundColor: colors.selectedSegment,
    boxShadow: colors.cardShadow,
  },
}));
