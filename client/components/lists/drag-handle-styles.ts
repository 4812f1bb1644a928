import { createStyles, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(() => ({
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
}));
