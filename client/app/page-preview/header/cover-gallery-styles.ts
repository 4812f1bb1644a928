import { createStyles, radius, spacing } from '@/theme';
import { COVER_HEIGHT } from '../metrics';

export const useStyles = createStyles((colors) => ({
  photo: { height: COVER_HEIGHT },
  counter: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
}));
