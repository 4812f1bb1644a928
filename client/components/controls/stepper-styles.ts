import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 40 },
}));
