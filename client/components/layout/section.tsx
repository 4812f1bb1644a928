import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader } from './section-header';
import { useStyles } from './section-styles';

interface SectionProps {
  title: string;
  /** A text button. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** A heading over `children`, spaced the same with and without `trailing`. */
export function Section({
  title,
  trailing,
  children,
}: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.header}>
        <SectionHeader title={title} trailing={trailing} />
      </View>
      {children}
    </View>
  );
}
