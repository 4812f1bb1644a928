import { createStyles, radius } from '@/theme';
import { BLOCK_INSET, BLOCK_LINE_HEIGHT } from './metrics';

export const useStyles = createStyles(() => ({
  frame: {
    position: 'absolute',
    paddingVertical: BLOCK_INSET.vertical,
    paddingHorizontal: BLOCK_INSET.horizontal,
  },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: 4,
    paddingLeft: 8,
    paddingRight: 4,
    borderRadius: radius.small,
  },
  pending: {
    paddingTop: 3,
    paddingLeft: 7,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  accent: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  titleRow: { flexDirection: 'row', gap: 1 },
  title: {
    flex: 1,

    lineHeight: BLOCK_LINE_HEIGHT,
    letterSpacing: -0.1,
  },
  icon: { paddingTop: 2 },
  line: { lineHeight: BLOCK_LINE_HEIGHT, letterSpacing: -0.1 },
}));
