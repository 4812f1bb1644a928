import { createStyles, GUTTER, radius, spacing, TOUCH_TARGET } from '@/theme';

const SHUTTER_SIZE = 76;

export const useStyles = createStyles((colors) => ({
  // iOS crops the photo to the viewfinder, so it has the sensor's aspect ratio.
  viewfinder: {
    width: '100%',
    aspectRatio: 3 / 4,
    flexShrink: 1,
    overflow: 'hidden',
  },
  preview: { flex: 1, backgroundColor: colors.media },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.md,
    minHeight: SHUTTER_SIZE + 2 * spacing.xl,
    paddingHorizontal: GUTTER,
  },
  spacer: { width: TOUCH_TARGET },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: radius.full,
  },
  shutterFill: {
    flex: 1,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
  },
  disabled: { opacity: 0.35 },
  reviewButton: { flex: 1 },
}));
