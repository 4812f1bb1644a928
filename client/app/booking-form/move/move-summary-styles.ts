import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: spacing.xs },
  arrow: { justifyContent: 'center' },
  tile: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  target: {
    borderColor: colors.tones.primary.border,
    backgroundColor: colors.tones.primary.background,
  },
}));
