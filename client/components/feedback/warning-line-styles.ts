import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  text: { flexShrink: 1 },
}));
