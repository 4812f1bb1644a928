import { createStyles, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(() => ({
  header: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
