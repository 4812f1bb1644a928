import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useStyles } from './gradient-card-styles';

interface GradientCardProps {
  /** A small line above the title. */
  overline?: string;
  title: string;
  subtitle?: string;
  trailing: ReactNode;
  onPress?: () => void;
}

/** Fills the rest of its row. */
export function GradientCard({
  overline,
  title,
  subtitle,
  trailing,
  onPress,
}: GradientCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const texts = (
    <>
      {Boolean(overline) && (
        <Text
          variant="caption"
          weight="medium"
          color={colors.onBrandSecondary}
          numberOfLines={1}
          isDense
        >
          {overline}
        </Text>
      )}
      <Text variant="row" color={colors.onBrand} numberOfLines={1} isDense>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text
          variant="caption"
          color={colors.onBrandSecondary}
          numberOfLines={1}
          isDense
        >
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <LinearGradient
      colors={colors.brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.texts}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </LinearGradient>
  );
}
