import { StyleSheet } from 'react-native';
import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 58,
    borderWidth: 1,
    borderColor: colors.disabled,
    borderRadius: radius.control,
  },
  active: {
    borderColor: colors.primary,
    // Thickens the border without resizing the box.
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    backgroundColor: colors.tones.danger.background,
  },
  input: {
    ...StyleSheet.absoluteFill,
    // iOS sends no touches, and so no Paste menu, to a view of opacity 0.01 or less.
    opacity: 0.02,
    color: colors.card,
    // Any tap lands after text this small, which keeps the caret at its end.
    fontSize: 1,
  },
}));
