import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '@/components/display/text';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { useStyles } from './upload-status-styles';

interface UploadStatusProps {
  /** From 0 to 1. */
  progress: number;
  /** What the server does once it has the file. It reports no progress for that. */
  processingLabel: string;
}

export function UploadStatus({
  progress,
  processingLabel,
}: UploadStatusProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();

  if (progress >= 1) {
    return (
      <View
        accessible
        aria-label={processingLabel}
        aria-busy
        style={styles.status}
      >
        <View style={styles.line}>
          <Text variant="label" style={styles.label}>
            {processingLabel}
          </Text>
          <ActivityIndicator color={colors.accent} />
        </View>
      </View>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.status}
    >
      <View style={styles.line}>
        <Text variant="label" style={styles.label}>
          Uploading
        </Text>
        <Text variant="detail" isTabular>
          {formatter.formatPercent(progress)}
        </Text>
      </View>
      <ProgressBar fraction={progress} />
    </View>
  );
}
