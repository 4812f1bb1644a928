import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import type { Placement } from '../placement/placement';
import type { Warning } from '../placement/warnings';
import type { ServiceAvailability } from './availability';
import { StaffTiles } from './staff-tiles';
import { useStyles } from './walk-in-footer-styles';

interface WalkInFooterProps {
  /** The selected service. */
  option: ServiceAvailability | undefined;
  /** Undefined until someone who can start the service is selected. */
  placement: Placement | undefined;
  warnings: Warning[];
  isSaving: boolean;
  onSelectStaff: (staffId: string) => void;
  onStart: () => void;
  onBookLater: () => void;
}

export function WalkInFooter({
  option,
  placement,
  warnings,
  isSaving,
  onSelectStaff,
  onStart,
  onBookLater,
}: WalkInFooterProps): ReactNode {
  // The tiles would cover the name's suggestions.
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const isUnavailable = option && !placement && !option.defaultStaffId;
  return (
    <>
      {option && !isTyping && (
        <StaffTiles
          key={option.service.id}
          staff={option.staff}
          selectedId={placement?.staffMember.id}
          onSelect={onSelectStaff}
        />
      )}
      {warnings.length > 0 && (
        <WarningLine
          text={warnings.map(({ title }) => `${title}.`).join(' ')}
        />
      )}
      {isUnavailable ? (
        <>
          <WarningLine text="Nobody is free for this right now." />
          <Button
            variant="tinted"
            label="Book a later time"
            requiresNetwork
            onPress={onBookLater}
          />
        </>
      ) : (
        <Button
          label="Start now"
          icon="play"
          isDisabled={!placement}
          isLoading={isSaving}
          requiresNetwork
          onPress={onStart}
        />
      )}
    </>
  );
}

function WarningLine({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const { foreground } = useColors().tones.warning;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.warning}>
      <Icon name="alert-triangle" size={16} color={foreground} />
      <Text
        variant="label"
        weight="medium"
        color={foreground}
        isDense
        style={styles.warningText}
      >
        {text}
      </Text>
    </View>
  );
}
