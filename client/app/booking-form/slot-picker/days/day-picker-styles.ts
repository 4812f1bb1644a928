import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  // The margins cancel the space around the buttons' icons.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginRight: -spacing.md,
  },
  month: { flex: 1 },
}));
