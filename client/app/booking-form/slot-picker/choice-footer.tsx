import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { useStyles } from './choice-footer-styles';
import { useSlotLabels } from './use-slot-labels';
import type { SlotChoice } from './custom-time';

interface ChoiceFooterProps {
  choice: SlotChoice | null;
  buttonLabel: string;
  isSaving?: boolean;
  onPress: () => void;
}

export function ChoiceFooter({
  choice,
  buttonLabel,
  isSaving,
  onPress,
}: ChoiceFooterProps): ReactNode {
  const styles = useStyles();
  const { formatStart, formatTotal } = useSlotLabels();
  return (
    <View style={styles.footer}>
      {choice && (
        <View accessible aria-live="polite" style={styles.summary}>
          <Text variant="row" isDense>
            {formatStart(choice.startAt)}
          </Text>
          <View style={styles.details}>
            <Text
              variant="detail"
              numberOfLines={1}
              isDense
              style={styles.staffName}
            >
              {choice.staffMember?.displayName ?? 'Anyone'}
            </Text>
            <Text variant="detail" isDense style={styles.total}>
              · {formatTotal(choice.terms)}
            </Text>
          </View>
        </View>
      )}
      <Button
        label={buttonLabel}
        isDisabled={!choice}
        isLoading={isSaving}
        requiresNetwork
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}
