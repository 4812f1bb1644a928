import { createStyles, radius } from '@/theme';

export const useStyles = createStyles((colors) => ({
  frame: { maxWidth: '100%', alignItems: 'center' },
  tooltip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.small,
    backgroundColor: colors.fill,
  },
}));
