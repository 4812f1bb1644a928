import { createStyles, radius } from '@/theme';

export const useStyles = createStyles(() => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
}));
