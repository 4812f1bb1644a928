import { createStyles, radius, spacing } from '@/theme';

const CELL_PADDING = 6;

export const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md },
  table: {
    flexDirection: 'row',
    marginBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  column: { flexGrow: 1 },
  laterColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  headerCell: {
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tones.primary.background,
  },
  cell: {
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  fact: { flexDirection: 'row', gap: spacing.md },
  factText: { flex: 1 },
}));
