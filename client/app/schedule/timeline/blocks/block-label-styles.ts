import { createStyles } from '@/theme';
import { BLOCK_LINE_HEIGHT } from '../metrics';

export const LABEL_PADDING_TOP = 4;

export const useStyles = createStyles(() => ({
  label: { paddingTop: LABEL_PADDING_TOP, paddingLeft: 8, paddingRight: 4 },
  narrowLabel: { paddingTop: 3, paddingLeft: 5, paddingRight: 0 },
  titleRow: { flexDirection: 'row', gap: 1 },
  title: { flex: 1 },
  icon: { paddingTop: 2 },
  line: { lineHeight: BLOCK_LINE_HEIGHT, letterSpacing: -0.1 },
  narrowLine: { fontSize: 11, lineHeight: 13, letterSpacing: -0.3 },
}));
