import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  texts: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  trailing: { marginRight: spacing.md },
}));
