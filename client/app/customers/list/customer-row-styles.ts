import { createStyles, spacing } from '@/theme';

/** With less room than a phone number needs, the last visit wraps to its own line. */
const MIN_DETAIL_WIDTH = 125;

export const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  detail: { flexGrow: 1, flexBasis: MIN_DETAIL_WIDTH },
}));
