import { createStyles, fonts } from '@/theme';

export const useStyles = createStyles((colors) => ({
  tabBar: { borderTopWidth: 1, elevation: 0 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  smallLabel: { fontSize: 10 },
  badge: {
    // By default it covers a third of the icon.
    end: -9,
    fontFamily: fonts.semibold,
    fontSize: 11,
    color: colors.onAlert,
    backgroundColor: colors.alert,
  },
}));
