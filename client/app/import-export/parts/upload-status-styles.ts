import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  status: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 66,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
}));
