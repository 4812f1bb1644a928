import { createStyles } from '@/theme';
import { PAGE_GUTTER } from './metrics';

export const useStyles = createStyles((colors) => ({
  page: { backgroundColor: colors.card },
  content: { flexGrow: 1 },
  section: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER },
}));
