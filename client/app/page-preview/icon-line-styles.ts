import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
}));
