import { createStyles, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(() => ({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: 11 },
  photoButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    // Spaces the icon rather than its touch target.
    marginHorizontal: -11,
  },
}));
