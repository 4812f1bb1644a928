import { createStyles, radius, spacing } from '@/theme';

/** The form's rounded corners cover this much of the hero. */
const FORM_OVERLAP = radius.sheet;

export const useStyles = createStyles(() => ({
  hero: {
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxl,
    paddingTop: 44,
    paddingBottom: 40 + FORM_OVERLAP,
  },
  compactHero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    paddingBottom: spacing.xxl + FORM_OVERLAP,
  },
  texts: { gap: spacing.sm },
}));
