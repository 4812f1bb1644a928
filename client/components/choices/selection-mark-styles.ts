import { createStyles, radius } from '@/theme';

export const useStyles = createStyles((colors) => ({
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
