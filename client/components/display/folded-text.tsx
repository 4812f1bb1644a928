import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/theme';
import { Touchable } from '../controls/touchable';
import { useStyles } from './folded-text-styles';
import { Text } from './text';

const FOLDED_LINE_COUNT = 4;
/** More characters than `FOLDED_LINE_COUNT` lines hold on the widest phone. */
const MAX_UNFOLDED_LENGTH = 280;

/** A paragraph that, if it is long, shows its first lines and Read more. */
export function FoldedText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === '') return null;

  const isLong =
    text.length > MAX_UNFOLDED_LENGTH ||
    text.split('\n').length > FOLDED_LINE_COUNT;
  return (
    <View style={isLong && styles.withToggle}>
      <Text
        variant="detail"
        color={colors.body}
        numberOfLines={isLong && !isExpanded ? FOLDED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label">{isExpanded ? 'Show less' : 'Read more'}</Text>
        </Touchable>
      )}
    </View>
  );
}
