import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  filledStars: { position: 'absolute', overflow: 'hidden' },
}));
