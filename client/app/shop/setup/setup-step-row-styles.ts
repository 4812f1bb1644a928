import { createStyles, radius } from '@/theme';

export const useStyles = createStyles((colors) => ({
  doneMark: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
