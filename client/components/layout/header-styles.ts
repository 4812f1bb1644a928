import { createStyles, GUTTER, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: 56,
  },
  trailingSide: { justifyContent: 'flex-end' },
  stackTitle: { flexShrink: 1 },
  tabHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  tabTitles: { flex: 1 },
}));
