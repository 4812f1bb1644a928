import { StyleSheet } from 'react-native';
import { createStyles } from '@/theme';

export const useStyles = createStyles(() => ({
  page: { height: '100%' },
  image: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
}));
