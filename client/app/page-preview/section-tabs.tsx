import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useStyles } from './section-tabs-styles';

const SECTION_NAMES = ['Services', 'Team', 'Work', 'Reviews', 'About'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

interface SectionTabsProps {
  selectedName: SectionName;
  onSelect: (name: SectionName) => void;
}

export function SectionTabs({
  selectedName,
  onSelect,
}: SectionTabsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <View role="tablist" style={styles.tabs}>
          {SECTION_NAMES.map((name) => {
            const isSelected = name === selectedName;
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onSelect(name)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Text
                  variant="label"
                  weight="medium"
                  color={isSelected ? colors.site : colors.secondary}
                  isDense
                >
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
