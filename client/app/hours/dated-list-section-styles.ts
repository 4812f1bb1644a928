import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  addButton: { justifyContent: 'flex-end' },
}));
