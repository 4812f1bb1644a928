import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  texts: { flex: 1 },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  radio: { borderRadius: radius.full },
  checkbox: { borderRadius: 6 },
  selectedMark: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
