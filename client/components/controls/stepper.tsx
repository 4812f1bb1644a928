import type { Bounds } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../display/text';
import { IconButton } from './icon-button';
import { useStyles } from './stepper-styles';

interface StepperProps {
  /** Completes "Decrease …" and "Increase …" for screen readers. */
  label: string;
  value: number;
  bounds: Bounds;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  bounds,
  onChange,
}: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="filled"
        label={`Decrease ${label}`}
        isDisabled={value <= bounds.min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="section"
        align="center"
        isTabular
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        variant="filled"
        label={`Increase ${label}`}
        isDisabled={value >= bounds.max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
