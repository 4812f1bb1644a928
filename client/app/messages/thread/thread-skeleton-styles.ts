import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  thread: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xl },
  ownRow: { alignItems: 'flex-end' },
}));
