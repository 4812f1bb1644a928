import { createStyles, radius } from '@/theme';
import { BLOCK_INSET } from '../metrics';

export const useStyles = createStyles((colors) => ({
  overlay: { position: 'absolute', pointerEvents: 'none' },
  originCover: { backgroundColor: colors.card, opacity: 0.6 },
  lifted: {
    flex: 1,
    marginVertical: BLOCK_INSET.vertical,
    marginHorizontal: BLOCK_INSET.horizontal,
    borderRadius: radius.small,
    backgroundColor: colors.primary,
    boxShadow: colors.liftShadow,
  },
}));
