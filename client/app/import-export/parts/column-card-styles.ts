import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { gap: 2, paddingVertical: spacing.md },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  skeleton: {
    gap: spacing.sm,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    overflow: 'visible',
  },
  skeletonCard: { gap: spacing.md },
}));
