import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useStyles } from './choice-strip-styles';

interface ChoiceStripProps {
  /** For screen readers. */
  label: string;
  choices: { id: string | null; element: ReactNode }[];
  selectedId: string | null | undefined;
}

/** A line of radio controls that scrolls sideways, and opens with the selected one in view. */
export function ChoiceStrip({
  label,
  choices,
  selectedId,
}: ChoiceStripProps): ReactNode {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealChoice({ nativeEvent }: LayoutChangeEvent): void {
    const { x, width } = nativeEvent.layout;
    if (x + width <= windowWidth) return;
    scrollViewRef.current?.scrollTo({
      x: x - (windowWidth - width) / 2,
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      accessibilityLabel={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.choices}
    >
      {choices.map(({ id, element }) => (
        <View key={id} onLayout={id === selectedId ? revealChoice : undefined}>
          {element}
        </View>
      ))}
    </ScrollView>
  );
}
