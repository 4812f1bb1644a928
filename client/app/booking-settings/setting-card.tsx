import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { radius, useColors } from '@/theme';
import { useStyles } from './setting-card-styles';

const SKELETON_CARD_COUNT = 5;

interface SettingCardProps {
  /** The sentence that says what the current values do. */
  effect: string;
  isInvalid?: boolean;
  children: ReactNode;
}

export function SettingCard({
  effect,
  isInvalid,
  children,
}: SettingCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card style={styles.card}>
      {children}
      <View style={[styles.effect, isInvalid && styles.invalidEffect]}>
        <Text
          variant="detail"
          role={isInvalid ? 'alert' : undefined}
          color={isInvalid ? colors.tones.danger.foreground : colors.body}
        >
          {effect}
        </Text>
      </View>
    </Card>
  );
}

export function SettingsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.skeletonRow}>
            <SkeletonBlock width="45%" height={16} />
            <SkeletonBlock width="25%" height={16} />
          </View>
          <SkeletonBlock height={56} borderRadius={radius.small} />
        </Card>
      ))}
    </Skeleton>
  );
}
