import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  earlierTimesButton: { alignSelf: 'flex-start', marginVertical: -spacing.md },
}));
