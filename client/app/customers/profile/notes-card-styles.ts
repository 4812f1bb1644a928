import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { gap: spacing.sm, paddingTop: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // Its touch target reaches into the space around the heading.
  action: { justifyContent: 'flex-end', marginVertical: -spacing.sm },
}));
