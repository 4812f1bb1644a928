import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  card: { alignItems: 'center', gap: spacing.md },
  texts: { alignSelf: 'stretch', gap: 2 },
  membership: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  shopName: { flexShrink: 1 },
  skeleton: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'visible' },
}));
