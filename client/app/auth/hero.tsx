import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { useScaledWindowSize } from '@/hooks/device/use-scaled-window-size';
import { useColors } from '@/theme';
import { useStyles } from './hero-styles';
import { Logo } from './logo';

/** In a shorter window the tagline would push the form out of view. */
const MIN_WINDOW_HEIGHT_FOR_TAGLINE = 700;

export function Hero(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { height } = useScaledWindowSize();

  if (height < MIN_WINDOW_HEIGHT_FOR_TAGLINE) {
    return (
      <LinearGradient colors={colors.brandGradient} style={styles.compactHero}>
        <Logo size={48} />
        <Text variant="display" color={colors.onBrand} isDense>
          Dayline
        </Text>
      </LinearGradient>
    );
  }
  return (
    <LinearGradient colors={colors.brandGradient} style={styles.hero}>
      <Logo size={60} />
      <View style={styles.texts}>
        <Text variant="display" color={colors.onBrand} isDense>
          Your whole shop,{'\n'}one day at a glance
        </Text>
        <Text color={colors.onBrandSecondary} isDense>
          Bookings, team and messages in Dayline.
        </Text>
      </View>
    </LinearGradient>
  );
}
