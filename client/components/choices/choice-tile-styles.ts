import { createStyles, radius, TOUCH_TARGET } from '@/theme';

/** The base of a tile that picks a day or a time. */
export const useChoiceTileStyles = createStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
