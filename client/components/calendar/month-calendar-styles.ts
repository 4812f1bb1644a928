import { TOUCH_TARGET } from '@/theme';

const MAX_WEEK_COUNT = 6;

/** The library reads its theme only once, so this holds no colour of a scheme. */
export const calendarTheme = {
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': {
    container: { backgroundColor: 'transparent' },
    // Every month has the same height, so that the arrows do not move in a bottom sheet.
    monthView: {
      height: MAX_WEEK_COUNT * TOUCH_TARGET,
      justifyContent: 'space-evenly',
    },
  },
};
