import { createStyles, radius, spacing, typography } from '@/theme';

export const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: 14,
    // No lineHeight: on iOS it pushes a single line of text off centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.heading,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, maxHeight: 200, textAlignVertical: 'top' },
}));
