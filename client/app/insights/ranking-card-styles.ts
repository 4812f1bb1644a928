import type { ViewStyle } from 'react-native';
import { createStyles, radius, spacing } from '@/theme';

const WRAPPING_LINE: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'baseline',
  columnGap: spacing.sm,
};

export const useStyles = createStyles((colors) => ({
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
  track: { borderRadius: radius.full, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.accent },
  toggle: { marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
