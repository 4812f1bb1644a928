import { createStyles, radius } from '@/theme';

export const useStyles = createStyles((colors) => ({
  messageButton: {
    borderRadius: radius.full,
    backgroundColor: colors.onBrandFill,
  },
}));
