import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  photo: { height: 200 },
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
