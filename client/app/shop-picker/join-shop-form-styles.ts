import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  intro: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  introText: { flex: 1 },
}));
