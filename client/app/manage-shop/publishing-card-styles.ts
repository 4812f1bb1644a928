import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
