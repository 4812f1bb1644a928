import { createStyles, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(() => ({
  step: { gap: spacing.xl },
  group: { gap: spacing.sm },
  recipient: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    // The Change button is taller than the line of text that it sits in.
    marginVertical: -10,
  },
  email: { flexShrink: 1, minWidth: 0, paddingVertical: 10 },
  countdown: { justifyContent: 'center', minHeight: TOUCH_TARGET },
}));
