import { createStyles, spacing } from '@/theme';

export const ICON_SIZE = 22;

export const useStyles = createStyles(() => ({
  toolbar: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
  },
  spinner: { height: ICON_SIZE },
  disabled: { opacity: 0.35 },
}));
