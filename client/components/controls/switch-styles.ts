import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  // On iOS the default is `flex-start`, which ignores the alignment of the row.
  switch: { alignSelf: 'center' },
  // Android keeps a custom track colour on a disabled switch.
  disabled: { opacity: 0.5 },
}));
