import type { ShopVisibility } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SelectionMark } from '@/components/choices/selection-mark';
import { Touchable } from '@/components/controls/touchable';
import type { IconName } from '@/components/display/icon';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useStyles as useRowStyles } from '@/components/layout/row-styles';
import { Section } from '@/components/layout/section';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSheet } from '@/hooks/use-sheet';
import { VisibilitySheet } from './visibility-sheet';

const TITLE = 'Who can see your page';

interface VisibilityOption {
  value: ShopVisibility;
  icon: IconName;
  label: string;
  effect: string;
}

const VISIBILITY_OPTIONS: VisibilityOption[] = [
  {
    value: 'public',
    icon: 'globe',
    label: 'Public',
    effect: 'Anyone can find you and book.',
  },
  {
    value: 'private',
    icon: 'lock',
    label: 'Private',
    effect: 'Only people with a code get in.',
  },
];

export function VisibilityOptions({
  visibility,
}: {
  visibility: ShopVisibility;
}): ReactNode {
  return (
    <Section title={TITLE}>
      <View role="radiogroup" aria-label={TITLE}>
        <RowGroup>
          {VISIBILITY_OPTIONS.map((option) => (
            <VisibilityRow
              key={option.value}
              option={option}
              isSelected={option.value === visibility}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}

interface VisibilityRowProps {
  option: VisibilityOption;
  isSelected: boolean;
}

function VisibilityRow({ option, isSelected }: VisibilityRowProps): ReactNode {
  const rowStyles = useRowStyles();
  const isOnline = useIsOnline();
  const { openSheet } = useSheet();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={!isOnline}
      onPress={() => {
        if (!isSelected)
          openSheet(<VisibilitySheet visibility={option.value} />);
      }}
      style={!isOnline && rowStyles.disabled}
    >
      <Row
        title={option.label}
        subtitle={option.effect}
        leading={
          <RowIcon
            icon={option.icon}
            tone={isSelected ? 'primary' : 'neutral'}
          />
        }
        trailing={<SelectionMark shape="radio" isSelected={isSelected} />}
      />
    </Touchable>
  );
}
