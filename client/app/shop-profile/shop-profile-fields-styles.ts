import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
