import { createStyles, radius, spacing } from '@/theme';

export const PORTRAIT_SIZE = 88;

export const useStyles = createStyles((colors) => ({
  picker: { alignItems: 'center', gap: spacing.md },
  overlay: { position: 'absolute', inset: 0, borderRadius: radius.full },
  progress: { justifyContent: 'center', backgroundColor: colors.scrim },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -2,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  disabledBadge: { backgroundColor: colors.disabledFill },
  actions: {
    flexDirection: 'row',
    gap: spacing.xxl,
    // Spaces the labels, rather than their touch targets, from their neighbours.
    marginVertical: -spacing.md,
  },
}));
