import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  content: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  skeleton: { paddingHorizontal: 0, paddingVertical: 0 },
}));
