import { PHOTO_KINDS, type PhotoKind } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useStyles } from './kind-selector-styles';
import { WORDING_BY_KIND } from './kind-wording';

interface KindSelectorProps {
  value: PhotoKind;
  /** Marks these kinds, whose failed uploads may be out of view. */
  failedKinds: PhotoKind[];
  onChange: (kind: PhotoKind) => void;
}

/** The tabs under the header of Photos. */
export function KindSelector({
  value,
  failedKinds,
  onChange,
}: KindSelectorProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Kind of photo" style={styles.bar}>
      {PHOTO_KINDS.map((kind) => {
        const { label } = WORDING_BY_KIND[kind];
        const isSelected = kind === value;
        const hasFailed = failedKinds.includes(kind);
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-label={hasFailed ? `${label}, upload failed` : label}
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={styles.option}
          >
            <Text
              variant="label"
              color={isSelected ? colors.primary : colors.secondary}
              isDense
            >
              {label}
            </Text>
            {hasFailed && (
              <Icon name="alert-circle" size={14} color={colors.danger} />
            )}
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}
