import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  skeleton: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'visible' },
  lines: { gap: spacing.md },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    height: 188,
    paddingBottom: 22,
  },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
}));
