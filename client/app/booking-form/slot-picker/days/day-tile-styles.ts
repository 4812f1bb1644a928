import { createStyles, radius, spacing, TOUCH_TARGET } from '@/theme';

export const DAY_TILE_HEIGHT = 62;
export const DAY_TILE_GAP = 6;

export const useStyles = createStyles((colors) => ({
  // The gap is padding, so that seven touch targets fit a 320 pt screen.
  cell: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: DAY_TILE_GAP / 2,
    paddingBottom: spacing.sm,
  },
  tile: {
    flexGrow: 1,
    minHeight: DAY_TILE_HEIGHT,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  // In the dark scheme, a fill would be brighter than the days that can be booked.
  unavailable: {
    borderColor: colors.disabledFill,
    backgroundColor: colors.background,
  },
  closedNumber: { textDecorationLine: 'line-through' },
  tag: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    paddingHorizontal: 5,
    borderWidth: 1,
    borderColor: colors.tones.warning.border,
    borderRadius: radius.full,
    backgroundColor: colors.tones.warning.background,
  },
  tagLabel: { fontSize: 11, lineHeight: 14 },
}));
