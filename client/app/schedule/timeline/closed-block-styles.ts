import { createStyles, radius, spacing } from '@/theme';
import { BLOCK_INSET, BLOCK_LINE_HEIGHT } from './metrics';

export const useStyles = createStyles((colors) => ({
  frame: {
    position: 'absolute',
    paddingVertical: BLOCK_INSET.vertical,
    paddingHorizontal: BLOCK_INSET.horizontal,
  },
  block: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.fill,
  },
  hatching: { position: 'absolute' },
  label: {
    paddingLeft: 6,
    paddingVertical: spacing.xs,
    lineHeight: BLOCK_LINE_HEIGHT,
  },
}));
