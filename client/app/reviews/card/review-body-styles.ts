import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  body: { gap: spacing.sm },
  ratingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  date: { flexGrow: 1 },
  reply: {
    gap: 2,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  replyTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
