import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  summary: { gap: spacing.sm },
  tabs: { flexDirection: 'row', gap: 6 },
  tab: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: colors.fill,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  selectedTab: {
    borderColor: colors.primary,
    backgroundColor: colors.tones.primary.background,
  },
}));
