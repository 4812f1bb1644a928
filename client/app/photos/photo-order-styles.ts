import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  thumbnail: {
    width: 88,
    height: 66,
    marginVertical: spacing.sm,
    borderRadius: radius.small,
  },
  texts: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
