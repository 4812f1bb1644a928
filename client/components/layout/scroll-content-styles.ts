import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.lg,
  },
  form: { gap: spacing.xl },
}));
