import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
}));
