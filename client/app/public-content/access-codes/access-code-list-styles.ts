import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  addButton: { justifyContent: 'flex-end' },
  note: { marginTop: spacing.sm },
}));
