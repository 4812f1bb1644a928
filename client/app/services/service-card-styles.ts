import { createStyles, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(() => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: spacing.lg,
  },
  summary: { flex: 1, paddingRight: spacing.md, paddingVertical: 14 },
  timetable: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  timetableText: { flexShrink: 1 },
  skeletonLines: { gap: spacing.md, marginLeft: TOUCH_TARGET },
}));
