import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  list: { gap: spacing.sm },
  header: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  rowNumber: { minWidth: 60, alignItems: 'flex-start' },
  reason: { flex: 1, alignSelf: 'center' },
}));
