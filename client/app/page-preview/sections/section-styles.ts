import { createStyles, spacing } from '@/theme';

/** Shared by the Team, Work and Reviews sections. */
export const useStyles = createStyles((colors) => ({
  item: { gap: 10, paddingVertical: spacing.lg },
  divided: { borderTopWidth: 1, borderTopColor: colors.fill },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
