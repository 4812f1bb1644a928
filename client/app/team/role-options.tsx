import type { Role } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SelectionMark } from '@/components/choices/selection-mark';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { LABEL_BY_ROLE } from '@/services/role-labels';
import { useColors } from '@/theme';
import { useStyles } from './role-options-styles';
import { DESCRIPTION_BY_ROLE } from './roles';

interface RoleOptionsProps<Value extends Role> {
  roles: readonly Value[];
  value: Value;
  onChange: (role: Value) => void;
}

export function RoleOptions<Value extends Role>({
  roles,
  value,
  onChange,
}: RoleOptionsProps<Value>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Role" style={styles.options}>
      {roles.map((role) => (
        <Touchable
          key={role}
          role="radio"
          aria-checked={role === value}
          onPress={() => onChange(role)}
          style={[styles.option, role === value && styles.selected]}
        >
          <View style={styles.texts}>
            <Text variant="row">{LABEL_BY_ROLE[role]}</Text>
            <Text variant="detail" color={colors.body}>
              {DESCRIPTION_BY_ROLE[role]}
            </Text>
          </View>
          <SelectionMark shape="radio" isSelected={role === value} />
        </Touchable>
      ))}
    </View>
  );
}
