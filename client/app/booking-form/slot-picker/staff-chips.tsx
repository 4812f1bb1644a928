import type { StaffMember } from '@dayline/core';
import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { Chip } from '@/components/controls/chip';
import { useStyles } from './staff-chips-styles';

interface StaffChipsProps {
  staff: StaffMember[];
  /** Null for Anyone. */
  selectedId: string | null;
  offersAnyone?: boolean;
  onSelect: (staffId: string | null) => void;
}

export function StaffChips({
  staff,
  selectedId,
  offersAnyone = true,
  onSelect,
}: StaffChipsProps): ReactNode {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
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
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {offersAnyone && (
        <Chip
          role="radio"
          label="Anyone"
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      )}
      {staff.map(({ id, displayName, photoId }) => (
        <View key={id} onLayout={id === selectedId ? revealChip : undefined}>
          <Chip
            role="radio"
            label={displayName}
            avatarName={displayName}
            avatarPhotoId={photoId}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
