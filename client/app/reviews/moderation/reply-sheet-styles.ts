import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  quote: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  quoteTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  customerName: { flex: 1 },
  form: { gap: spacing.md },
}));
