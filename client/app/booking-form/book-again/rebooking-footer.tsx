import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { ChoiceFooter } from '../slot-picker/choice-footer';
import type { SlotChoice } from '../slot-picker/custom-time';
import { useStyles } from './rebooking-footer-styles';

interface RebookingFooterProps {
  choice: SlotChoice | null;
  hasEmail: boolean;
  isSaving: boolean;
  onEditDetails: () => void;
  onSubmit: () => void;
}

/** Saves from the slot picker, since the customer is already known. */
export function RebookingFooter({
  choice,
  hasEmail,
  isSaving,
  onEditDetails,
  onSubmit,
}: RebookingFooterProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {choice && (
        <View style={styles.line}>
          <Text variant="caption" isDense style={styles.text}>
            {hasEmail ? 'The customer gets an email.' : 'They have no email.'}
          </Text>
          <Button
            variant="text"
            size="small"
            label="Edit details"
            isDisabled={isSaving}
            onPress={onEditDetails}
            style={styles.button}
          />
        </View>
      )}
      <ChoiceFooter
        choice={choice}
        buttonLabel="Save booking"
        isSaving={isSaving}
        onPress={onSubmit}
      />
    </>
  );
}
