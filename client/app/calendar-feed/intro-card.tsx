import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useStyles } from './intro-card-styles';

export function IntroCard(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <LinearGradient colors={colors.brandGradient} style={styles.card}>
      <IconCircle icon="calendar" size={64} />
      <Text
        variant="title"
        role="heading"
        align="center"
        color={colors.onBrand}
        isDense
      >
        Your bookings, in your own calendar
      </Text>
      <Text align="center" color={colors.onBrandSecondary}>
        Add a private link to Apple or Google Calendar, and see work next to the
        rest of your day.
      </Text>
    </LinearGradient>
  );
}
