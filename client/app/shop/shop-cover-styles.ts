import { createStyles, spacing } from '@/theme';

export const COVER_HEIGHT = 140;

export const useStyles = createStyles((colors) => ({
  photo: { height: COVER_HEIGHT },
  skeleton: { paddingHorizontal: 0, paddingVertical: 0 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: COVER_HEIGHT,
    padding: spacing.lg,
    backgroundColor: colors.fill,
  },
  prompt: { backgroundColor: colors.tones.primary.background },
}));
