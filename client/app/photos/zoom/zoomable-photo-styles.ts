import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  page: { overflow: 'hidden' },
  content: { flex: 1 },
}));
