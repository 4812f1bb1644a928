import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  skeleton: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'visible' },
}));
