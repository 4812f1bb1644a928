import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  group: { gap: spacing.sm },
  staff: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  memberName: { flexShrink: 1 },
}));
