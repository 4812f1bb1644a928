import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useStyles } from './step-heading-styles';
import { useAnnouncement } from './use-announcement';

const STAGES = ['File', 'Columns', 'Preview', 'Import'] as const;

interface StepHeadingProps {
  stage: (typeof STAGES)[number];
  title: string;
  message: string;
}

export function StepHeading({
  stage,
  title,
  message,
}: StepHeadingProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const stageIndex = STAGES.indexOf(stage);
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <View
        accessible
        aria-label={`Step ${stageIndex + 1} of ${STAGES.length}`}
        style={styles.stages}
      >
        {STAGES.map((label, index) => (
          <View key={label} style={styles.stage}>
            <View
              style={[styles.bar, index <= stageIndex && styles.reachedBar]}
            />
            <Text
              variant="caption"
              weight={label === stage ? 'semibold' : 'regular'}
              color={label === stage ? colors.primary : colors.secondary}
              isDense
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="title" role="heading" isDense>
        {title}
      </Text>
      <Text variant="detail">{message}</Text>
    </View>
  );
}
