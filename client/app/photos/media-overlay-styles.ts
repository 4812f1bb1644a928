import { createStyles, spacing, TOUCH_TARGET } from '@/theme';

export const useStyles = createStyles((colors) => ({
  overlay: { flex: 1, backgroundColor: colors.media },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1, marginRight: TOUCH_TARGET },
  content: { flex: 1, justifyContent: 'center' },
  toastAnchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
