import { StyleSheet } from 'react-native';
import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  // Dark enough for text over a white photo.
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.media,
    opacity: 0.55,
  },
  status: { flex: 1, justifyContent: 'flex-end', gap: 6, padding: spacing.sm },
  track: { height: 4, borderRadius: radius.full, overflow: 'hidden' },
  trackFill: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.onMedia,
    opacity: 0.35,
  },
  bar: { flex: 1, backgroundColor: colors.onMedia },
  failure: {
    marginTop: 'auto',
    padding: spacing.xs,
    backgroundColor: colors.alert,
  },
  remove: { position: 'absolute', top: 0, right: 0 },
}));
