import { createStyles, radius } from '@/theme';
import { BLOCK_INSET } from '../metrics';

export const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    paddingVertical: BLOCK_INSET.vertical,
    paddingHorizontal: BLOCK_INSET.horizontal,
  },
  block: { flex: 1, overflow: 'hidden', borderRadius: radius.small },
  accent: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  // A view of its own, so that the label starts at the same point with or without it.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radius.small,
  },
  dashed: { borderStyle: 'dashed' },
  timeBlock: { backgroundColor: colors.fill },
  timeBlockOutline: { borderColor: colors.controlBorder },
  emptyClass: { backgroundColor: colors.card },
  emptyClassOutline: { borderColor: colors.tones.primary.border },
}));
