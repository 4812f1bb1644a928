import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.5 },
}));
