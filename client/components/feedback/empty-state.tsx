import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme';
import { Button, type ButtonProps } from '../controls/button';
import type { IconName } from '../display/icon';
import { IconCircle } from '../display/icon-circle';
import { Text } from '../display/text';
import { useStyles } from './empty-state-styles';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  /** A text button under `action`. */
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <View style={styles.texts}>
        <Text variant="section" role="heading" align="center">
          {title}
        </Text>
        <Text variant="detail" align="center">
          {message}
        </Text>
      </View>
      {action && <Button size="small" style={styles.action} {...action} />}
      {secondaryAction && (
        <Button variant="text" size="small" {...secondaryAction} />
      )}
    </View>
  );
}
