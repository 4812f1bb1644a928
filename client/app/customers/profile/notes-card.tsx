import type { CustomerProfile } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { FoldedText } from '@/components/display/folded-text';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './notes-card-styles';

export function NotesCard({
  customer,
}: {
  customer: CustomerProfile;
}): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { id: profileId, notes } = customer;
  const actionLabel = notes === '' ? 'Add' : 'Edit';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="lock" size={13} />
        <View style={styles.titles}>
          <Text variant="caption" weight="semibold" role="heading">
            Team notes
          </Text>
          <Text variant="caption" isDense>
            Only your team sees this
          </Text>
        </View>
        <Button
          variant="text"
          size="small"
          label={actionLabel}
          accessibilityLabel={`${actionLabel} team notes`}
          requiresNetwork
          style={styles.action}
          onPress={() =>
            navigation.navigate('CustomerEditor', {
              profileId,
              focusesNotes: true,
            })
          }
        />
      </View>
      {notes === '' ? (
        <Text variant="detail">
          Preferences, allergies, anything to remember.
        </Text>
      ) : (
        <FoldedText text={notes} />
      )}
    </Card>
  );
}
