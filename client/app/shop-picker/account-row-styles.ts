import { createStyles, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  profile: { flex: 1, minHeight: TOUCH_TARGET },
  texts: { flex: 1 },
}));
