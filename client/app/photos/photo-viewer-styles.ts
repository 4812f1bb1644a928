import { StyleSheet } from 'react-native';
import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  // Over the pager, so that a longer caption does not resize the photo during a swipe.
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.media,
    opacity: 0.7,
  },
}));
