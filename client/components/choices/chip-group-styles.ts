import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
