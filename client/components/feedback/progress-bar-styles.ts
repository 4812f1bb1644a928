import { createStyles, radius } from '@/theme';

export const useStyles = createStyles((colors) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  bar: { height: 6, borderRadius: radius.full },
}));
