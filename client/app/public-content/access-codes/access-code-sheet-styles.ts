import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  codeBox: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  code: { letterSpacing: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
