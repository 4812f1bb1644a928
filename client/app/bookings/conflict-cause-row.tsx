import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { CAUSE_ICON_SIZE, useStyles } from './conflict-cause-row-styles';

interface ConflictCauseRowProps {
  cause: string;
  trailing?: ReactNode;
}

/** Says, in the footer of a booking's card, why the booking needs a decision. */
export function ConflictCauseRow({
  cause,
  trailing,
}: ConflictCauseRowProps): ReactNode {
  const styles = useStyles();
  const color = useColors().tones.warning.foreground;
  return (
    <View style={styles.row}>
      <IconCircle icon="alert-circle" tone="warning" size={CAUSE_ICON_SIZE} />
      <Text variant="label" color={color} numberOfLines={4} style={styles.text}>
        {cause}
      </Text>
      {trailing}
    </View>
  );
}
