import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  link: {
    padding: spacing.md,
    borderRadius: radius.small,
    backgroundColor: colors.fill,
  },
}));
