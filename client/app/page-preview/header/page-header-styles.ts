import { createStyles, radius, spacing } from '@/theme';
import { PAGE_GUTTER } from '../metrics';

export const useStyles = createStyles((colors) => ({
  plainCover: {
    alignItems: 'center',
    paddingVertical: spacing.xxxl,
    backgroundColor: colors.tones.blue.background,
  },
  monogram: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.site,
  },
  summary: {
    gap: spacing.sm,
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
}));
