import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { gap: spacing.xs, maxWidth: 300 },
  action: { paddingHorizontal: spacing.xl },
}));
