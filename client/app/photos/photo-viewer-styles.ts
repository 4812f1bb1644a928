import { StyleSheet } from 'react-native';
import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  image: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
}));
