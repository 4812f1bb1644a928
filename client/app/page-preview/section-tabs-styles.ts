import { createStyles, spacing, TOUCH_TARGET } from '@/theme';
import { PAGE_GUTTER } from './metrics';

export const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.card },
  content: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER },
  tabs: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: 48,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.site },
}));
