import { createStyles, radius, spacing } from '@/theme';

export const useStyles = createStyles((colors) => ({
  heading: { marginBottom: spacing.sm },
  entry: { flexDirection: 'row', gap: spacing.md },
  // As wide as the icons of the card above, so that the texts line up.
  marker: { width: 20, alignItems: 'center', gap: 5, paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: radius.full },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1 },
  textsBeforeNextEntry: { paddingBottom: spacing.md },
}));
