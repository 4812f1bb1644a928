import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  rowGroup: { paddingVertical: 0 },
  outlined: { borderWidth: 1, borderColor: colors.border },
  divider: { height: 1, backgroundColor: colors.fill },
}));
