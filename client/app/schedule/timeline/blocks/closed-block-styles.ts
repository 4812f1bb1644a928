import { createStyles, radius, spacing } from '@/theme';
import { BLOCK_INSET, BLOCK_LINE_HEIGHT } from '../metrics';

export const useStyles = createStyles((colors) => ({
  frame: {
    position: 'absolute',
    pointerEvents: 'none',
    paddingVertical: BLOCK_INSET.vertical,
    paddingHorizontal: BLOCK_INSET.horizontal,
  },
  block: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.fill,
  },
  label: {
    paddingLeft: 6,
    paddingVertical: spacing.xs,
    lineHeight: BLOCK_LINE_HEIGHT,
  },
  narrowLabel: {
    paddingLeft: 3,
    fontSize: 10,
    lineHeight: 12,
    letterSpacing: -0.3,
  },
}));
