import type { ShopSetup } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { joinWithAnd } from '@/services/join-with-and';
import { ProgressRing } from './progress-ring';
import { useStyles } from './setup-progress-styles';

/** Each `subject` completes "Add …". */
const STEPS: { key: keyof ShopSetup; subject: string }[] = [
  { key: 'profile', subject: 'your details' },
  { key: 'service', subject: 'a service' },
  { key: 'hours', subject: 'your hours' },
  { key: 'photo', subject: 'a photo' },
];

const TITLE_BY_REMAINING_COUNT = [
  'Ready to publish',
  'One step to go',
  'Two steps to go',
  'Three steps to go',
  'Four steps to go',
];

export function SetupProgress({ setup }: { setup: ShopSetup }): ReactNode {
  const styles = useStyles();
  const remainingSubjects = STEPS.filter(({ key }) => !setup[key]).map(
    ({ subject }) => subject,
  );
  return (
    <Card style={styles.card}>
      <ProgressRing
        doneCount={STEPS.length - remainingSubjects.length}
        stepCount={STEPS.length}
      />
      <View style={styles.texts}>
        <Text variant="section" role="heading">
          {TITLE_BY_REMAINING_COUNT[remainingSubjects.length]}
        </Text>
        <Text variant="detail">
          {remainingSubjects.length === 0
            ? 'Everything is in place. Publish to open for business.'
            : `Add ${joinWithAnd(remainingSubjects)} to publish your shop.`}
        </Text>
      </View>
    </Card>
  );
}
