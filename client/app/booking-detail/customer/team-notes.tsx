import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FoldedText } from '@/components/display/folded-text';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useStyles } from './team-notes-styles';

/** A row of a `RowGroup` with the notes of a customer's profile. */
export function TeamNotes({ notes }: { notes: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notes}>
      <TeamNotesHeading />
      <FoldedText text={notes} />
    </View>
  );
}

export function TeamNotesHeading(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="heading" style={styles.heading}>
      <Icon name="lock" size={13} />
      <Text variant="caption" weight="semibold">
        Team notes
      </Text>
    </View>
  );
}
