import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  timetable: { gap: spacing.sm },
  days: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  weekday: { minWidth: 96 },
  // Under this width, the classes move below their weekday.
  classes: { flexGrow: 1, flexBasis: 160, gap: spacing.sm },
}));
