import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  stages: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.md },
  stage: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.accent },
}));
