import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  fields: { flexDirection: 'row', gap: spacing.md },
  stackedFields: { gap: spacing.md },
  field: { flex: 1 },
}));
