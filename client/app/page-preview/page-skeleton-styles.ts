import { createStyles, spacing } from '@/theme';
import { PAGE_GUTTER } from './metrics';

export const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.card },
  skeleton: { paddingHorizontal: 0, paddingVertical: 0 },
  content: {
    gap: spacing.xxl,
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: spacing.md,
  },
  lines: { flexGrow: 1, gap: spacing.md },
  service: { flexDirection: 'row', alignItems: 'center' },
}));
