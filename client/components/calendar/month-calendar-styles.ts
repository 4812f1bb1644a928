import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  // The height of a six-week month, so that the arrows stay under the thumb.
  calendar: { minHeight: 344, paddingLeft: 0, paddingRight: 0 },
}));
