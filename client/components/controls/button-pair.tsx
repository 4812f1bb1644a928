import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { useStyles } from './button-pair-styles';

interface ButtonPairProps {
  size: ButtonProps['size'];
  leading: ButtonProps;
  trailing: ButtonProps;
}

/** Two buttons that edit: side by side, or stacked when their labels do not fit. */
export function ButtonPair({
  size,
  leading,
  trailing,
}: ButtonPairProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <Button size={size} requiresNetwork style={styles.button} {...leading} />
      <Button size={size} requiresNetwork style={styles.button} {...trailing} />
    </View>
  );
}
