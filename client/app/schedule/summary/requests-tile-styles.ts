import { createStyles, radius, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  pending: {
    borderColor: colors.tones.warning.border,
    backgroundColor: colors.tones.warning.background,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  narrowCount: { alignItems: 'center', gap: 2 },
}));
