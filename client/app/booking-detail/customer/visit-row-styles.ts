import { createStyles, spacing } from '@/theme';

/** With less room than this for the visits, the button wraps to its own line. */
const MIN_VISITS_WIDTH = 190;

export const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  visits: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_VISITS_WIDTH,
    paddingVertical: spacing.md,
  },
}));
