import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: { width: '50%', aspectRatio: 1, padding: spacing.xs },
  photo: { flex: 1, borderRadius: radius.control },
}));
