import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  list: { gap: spacing.sm },
  header: { gap: spacing.md },
  card: { gap: 2, paddingVertical: spacing.md },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  name: { flex: 1 },
}));
