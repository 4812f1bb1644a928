import { createStyles } from '@/theme';

export const useStyles = createStyles((colors) => ({
  divider: { flex: 1, width: 1, backgroundColor: colors.border, opacity: 0.7 },
}));
