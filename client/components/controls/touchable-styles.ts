import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  pressed: { opacity: 0.6 },
}));
