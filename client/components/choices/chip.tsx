import type { ReactNode } from 'react';
import { useColors } from '@/theme';
import { Avatar } from '../display/avatar';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { useStyles } from './chip-styles';
import { Touchable } from '@/components/controls/touchable';

interface ChipProps {
  label: string;
  /** A `button` chip opens a list of options, and shows a chevron. */
  role: 'radio' | 'checkbox' | 'button';
  isSelected: boolean;
  onPress: () => void;
  /** Shows this person's avatar before the label. */
  avatarName?: string;
  avatarPhotoId?: string | null;
}

export function Chip({
  label,
  role,
  isSelected,
  onPress,
  avatarName,
  avatarPhotoId,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? colors.tones.primary.foreground : colors.body;
  const hasAvatar = avatarName !== undefined;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        hasAvatar && styles.withAvatar,
        isSelected && styles.selected,
      ]}
    >
      {hasAvatar && (
        <Avatar name={avatarName} photoId={avatarPhotoId} size={30} />
      )}
      <Text
        variant="label"
        weight="medium"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {role === 'button' && (
        <Icon name="chevron-down" size={16} color={color} />
      )}
      {role === 'checkbox' && isSelected && (
        <Icon name="check" size={16} color={color} />
      )}
    </Touchable>
  );
}
