import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import type { IconName } from '@/components/display/icon';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useStyles } from './change-row-styles';

interface ChangeRowProps {
  icon: IconName;
  /** Completes "Change …" for screen readers. */
  subject: string;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** Shows something that has been chosen, and offers to change it. */
export function ChangeRow({
  icon,
  subject,
  title,
  subtitle,
  onPress,
}: ChangeRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={`Change ${subject}: ${title}, ${subtitle}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconCircle icon={icon} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="detail" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <Text variant="label" color={colors.primary}>
          Change
        </Text>
      </View>
    </Touchable>
  );
}
