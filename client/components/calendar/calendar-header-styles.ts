import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, paddingVertical: spacing.xs },
}));
