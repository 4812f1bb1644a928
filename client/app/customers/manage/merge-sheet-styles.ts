import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  preview: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lineText: { flex: 1, minWidth: 0 },
}));
