import { createStyles, spacing } from '@/theme';

export const AVATAR_SIZE = 72;

export const useStyles = createStyles(() => ({
  card: { gap: 14 },
  identity: { alignItems: 'center' },
  name: {
    maxWidth: '100%',
    marginTop: spacing.sm,
    marginBottom: 2,
    fontSize: 20,
    lineHeight: 26,
  },
  email: { maxWidth: '100%' },
  due: { marginTop: spacing.sm },
  skeletonIdentity: { gap: spacing.md },
}));
