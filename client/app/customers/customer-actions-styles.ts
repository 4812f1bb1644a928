import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, gap: 6, paddingHorizontal: 6 },
  fullWidth: { width: '100%' },
}));
