import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  saveButton: { marginRight: spacing.sm },
}));
