import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useColors } from '@/theme';
import { Text } from '../display/text';
import { useStyles } from './field-frame-styles';

export interface FieldLabelProps {
  label: string;
  /** A sentence under the control; an error replaces it. */
  hint?: string;
  isOptional?: boolean;
}

interface FieldFrameProps extends FieldLabelProps {
  ref?: Ref<View>;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a control and the hint or error under it. */
export function FieldFrame({
  ref,
  label,
  hint,
  isOptional,
  errorMessage,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label" color={colors.body}>
          {label}
        </Text>
        {isOptional && <Text variant="caption">Optional</Text>}
      </View>
      {children}
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  const colors = useColors();
  return (
    <Text role="alert" variant="detail" color={colors.danger}>
      {message}
    </Text>
  );
}
