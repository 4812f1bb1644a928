import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  card: { paddingTop: spacing.xs },
  effect: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.fill,
  },
  invalidEffect: { backgroundColor: colors.tones.danger.background },
  noteField: { gap: spacing.md, paddingVertical: spacing.md },
  skeletonRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.xl,
  },
}));
