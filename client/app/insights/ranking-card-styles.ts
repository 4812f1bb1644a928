import type { ViewStyle } from 'react-native';
import { createStyles, spacing } from '@/theme';

const WRAPPING_LINE: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'baseline',
  columnGap: spacing.sm,
};

export const useStyles = createStyles(() => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 6 },
  texts: WRAPPING_LINE,
  name: { maxWidth: '100%' },
  totals: {
    ...WRAPPING_LINE,
    flexGrow: 1,
    justifyContent: 'space-between',
    maxWidth: '100%',
  },
  toggle: { marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
