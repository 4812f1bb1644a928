import { createStyles, radius, spacing } from '@/theme';
import { BLOCK_INSET } from '../metrics';

export const useStyles = createStyles((colors) => ({
  frame: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    pointerEvents: 'none',
    marginTop: -BLOCK_INSET.vertical,
    paddingHorizontal: spacing.sm,
  },
  block: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.card,
  },
  label: { fontSize: 11 },
}));
