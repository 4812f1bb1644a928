import { StyleSheet } from 'react-native';
import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  label: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
