import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  status: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 66,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  track: {
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  bar: {
    height: '100%',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
