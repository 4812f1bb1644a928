import { createStyles, spacing, TOUCH_TARGET } from '@/theme';

export const CAUSE_ICON_SIZE = 30;

export const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.fill,
  },
  // Its own height already leaves room under the text.
  lastRow: { marginBottom: -spacing.xs },
  text: { flex: 1 },
}));
