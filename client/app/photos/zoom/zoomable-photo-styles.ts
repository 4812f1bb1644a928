import { createStyles, GUTTER, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  notice: {
    position: 'absolute',
    top: spacing.sm,
    left: GUTTER,
    right: GUTTER,
  },
}));
