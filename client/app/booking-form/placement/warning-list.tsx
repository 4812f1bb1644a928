import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/feedback/notice';
import { useStyles } from './warning-list-styles';
import type { Warning } from './warnings';

export function WarningList({ warnings }: { warnings: Warning[] }): ReactNode {
  const styles = useStyles();
  if (warnings.length === 0) return null;
  return (
    <View aria-live="polite" style={styles.list}>
      {warnings.map((warning) => (
        <Notice
          key={warning.title}
          tone="warning"
          icon="alert-triangle"
          {...warning}
        />
      ))}
    </View>
  );
}
