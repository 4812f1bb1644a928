import { StyleSheet } from 'react-native';
import { createStyles } from '@/theme';

export const useStyles = createStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
