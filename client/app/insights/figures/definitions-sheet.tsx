import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { SectionHeader } from '@/components/layout/section-header';
import { Sheet } from '@/components/sheets/sheet';
import { useColors } from '@/theme';
import { useStyles } from './definitions-sheet-styles';
import type { KeyFigure } from './key-figures';

interface DefinitionsSheetProps {
  figures: KeyFigure[];
  comparisonLabel: string;
}

export function DefinitionsSheet({
  figures,
  comparisonLabel,
}: DefinitionsSheetProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Sheet title="About these figures">
      {figures.map((figure) => (
        <View key={figure.label} style={styles.figure}>
          <SectionHeader
            title={figure.label}
            trailing={<Text variant="row">{figure.value}</Text>}
          />
          {figure.change && (
            <Text
              variant="caption"
              weight="medium"
              color={colors.tones[figure.change.tone].foreground}
            >
              {`${figure.change.text} from ${figure.previousValue} ${comparisonLabel}`}
            </Text>
          )}
          <Text variant="detail" color={colors.body}>
            {figure.definition}
          </Text>
          {figure.value !== null && (
            <Text variant="caption">{figure.breakdown}</Text>
          )}
        </View>
      ))}
    </Sheet>
  );
}
