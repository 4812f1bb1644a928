import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useStyles } from './hero-styles';
import { Logo } from './logo';

export function Hero(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <LinearGradient colors={colors.brandGradient} style={styles.hero}>
      <Logo size={60} />
      <View style={styles.texts}>
        <Text variant="display" color={colors.onBrand} isDense>
          Your whole shop,{'\n'}one day at a glance
        </Text>
        <Text color={colors.onBrandSecondary} isDense>
          Bookings, services and hours in Dayline.
        </Text>
      </View>
    </LinearGradient>
  );
}
