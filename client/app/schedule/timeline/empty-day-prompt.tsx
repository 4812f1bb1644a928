import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useIsCompact } from '../use-breakpoints';
import { useStyles } from './empty-day-prompt-styles';

export function EmptyDayPrompt({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const isCompact = useIsCompact();
  return (
    <View style={styles.prompt}>
      {!isCompact && <IconCircle icon="calendar" />}
      <View style={styles.texts}>
        <Text variant="label" isDense>
          Nothing booked
        </Text>
        <Text variant="caption" isDense>
          Tap a time to book or block it.
        </Text>
      </View>
      <Button
        size="small"
        icon="plus"
        label="Add"
        accessibilityLabel="Add a booking"
        requiresNetwork
        onPress={() => navigation.navigate('NewBooking', { date })}
      />
    </View>
  );
}
