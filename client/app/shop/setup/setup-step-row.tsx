import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from '@/components/display/icon';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { Row } from '@/components/layout/row';
import { useColors } from '@/theme';
import { useStyles } from './setup-step-row-styles';

interface SetupStepRowProps {
  title: string;
  subtitle: string;
  /** Shown until the step is done. */
  icon: IconName;
  /** Shown until the step is done. */
  actionLabel?: string;
  isDone: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  onPress: () => void;
}

export function SetupStepRow({
  icon,
  actionLabel = 'Add',
  isDone,
  isLoading = false,
  ...rowProps
}: SetupStepRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  if (isDone) {
    return (
      <Row
        {...rowProps}
        leading={
          <View role="img" aria-label="Done" style={styles.doneMark}>
            <Icon name="check" color={colors.onPrimary} />
          </View>
        }
      />
    );
  }
  const leading = <IconCircle icon={icon} tone="warning" />;
  if (isLoading) {
    return (
      <Row
        {...rowProps}
        leading={leading}
        trailing={<ActivityIndicator color={colors.primary} />}
        onPress={undefined}
      />
    );
  }
  return (
    <Row
      {...rowProps}
      leading={leading}
      trailing={
        <Text variant="label" color={colors.primary} isDense>
          {actionLabel}
        </Text>
      }
      requiresNetwork
    />
  );
}
