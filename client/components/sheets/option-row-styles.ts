import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.fill },
  texts: { flex: 1 },
}));
