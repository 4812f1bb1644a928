import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  // On iOS the default is `flex-start`, which ignores the alignment of the row.
  switch: { alignSelf: 'center' },
}));
