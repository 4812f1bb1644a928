import { createStyles, radius } from '@/theme';

export const useStyles = createStyles(() => ({
  photo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.full,
    backgroundColor: 'transparent',
  },
}));
