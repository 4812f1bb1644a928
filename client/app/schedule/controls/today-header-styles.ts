import { createStyles, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(() => ({
  shopButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    // A full touch target that adds only one line to the header's height.
    minHeight: TOUCH_TARGET,
    marginVertical: -10,
  },
  shopName: { flexShrink: 1 },
}));
