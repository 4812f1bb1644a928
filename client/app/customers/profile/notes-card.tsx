import type { CustomerProfile } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TeamNotesHeading } from '@/app/booking-detail/customer/team-notes';
import { Button } from '@/components/controls/button';
import { FoldedText } from '@/components/display/folded-text';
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
        <View style={styles.heading}>
          <TeamNotesHeading />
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
