import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  rowFigure: { flexGrow: 1, minWidth: '22%' },
  gridFigure: { width: '50%' },
  change: { marginTop: spacing.xs },
}));
