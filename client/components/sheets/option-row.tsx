import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SelectionMark } from '../choices/selection-mark';
import { Touchable } from '../controls/touchable';
import { Text } from '../display/text';
import { useStyles } from './option-row-styles';

/** Fixed, so that a long list can open at its selected row. */
export const OPTION_ROW_HEIGHT = 62;

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  /** Omits the divider under the row. */
  isLast?: boolean;
  onPress: () => void;
}

export function OptionRow({
  role,
  label,
  detail,
  leading,
  isSelected,
  isLast,
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.row,
        !isLast && styles.divider,
        { height: OPTION_ROW_HEIGHT },
      ]}
    >
      {leading}
      <View style={styles.texts}>
        <Text
          weight={isSelected ? 'semibold' : 'regular'}
          numberOfLines={detail ? 1 : 2}
          isDense
        >
          {label}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" numberOfLines={1} isDense>
            {detail}
          </Text>
        )}
      </View>
      <SelectionMark shape={role} isSelected={isSelected} />
    </Touchable>
  );
}
