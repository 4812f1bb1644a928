import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '47%' },
}));
