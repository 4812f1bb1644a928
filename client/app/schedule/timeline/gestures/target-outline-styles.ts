import { createStyles, radius } from '@/theme';
import { BLOCK_INSET } from '../metrics';

export const useStyles = createStyles((colors) => ({
  frame: {
    position: 'absolute',
    paddingVertical: BLOCK_INSET.vertical,
    paddingHorizontal: BLOCK_INSET.horizontal,
    pointerEvents: 'none',
  },
  outline: {
    flex: 1,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.small,
  },
}));
