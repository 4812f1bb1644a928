import { createStyles, GUTTER, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
  },
}));
