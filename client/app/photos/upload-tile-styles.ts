import { StyleSheet } from 'react-native';
import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  progress: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  failure: { flex: 1, justifyContent: 'space-between' },
  failureHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
  },
  retry: { paddingVertical: 0, paddingHorizontal: 0, borderRadius: 0 },
}));
