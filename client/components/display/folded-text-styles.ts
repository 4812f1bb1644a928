import { createStyles, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(() => ({
  // The touch target overlaps its neighbours, so that the label sits close to the text.
  toggle: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    marginTop: -spacing.sm,
  },
  withToggle: { marginBottom: -spacing.md },
}));
