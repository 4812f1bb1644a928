import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  texts: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactTexts: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
  trailing: { marginRight: spacing.lg },
}));
