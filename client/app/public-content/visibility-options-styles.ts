import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  // Matches the spacing of a section whose header holds a button.
  section: { gap: 6, marginTop: 6 },
}));
