import { createStyles, spacing } from '@/theme';

/** With less room than this for the name, the badge wraps to its own line. */
const MIN_NAME_WIDTH = 130;

export const useStyles = createStyles(() => ({
  identity: { gap: 14, paddingVertical: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_NAME_WIDTH },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1, gap: 6, paddingHorizontal: 6 },
}));
