import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1 },
}));
