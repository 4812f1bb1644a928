import type { AccessCode, ShopVisibility } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Badge } from '@/components/display/badge';
import { Icon } from '@/components/display/icon';
import { RowIcon } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { WrappingRow } from '@/components/layout/wrapping-row';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { useStyles } from './access-code-list-styles';
import { AccessCodeSheet } from './access-code-sheet';
import { describeUses } from './describe-uses';
import { useAddAccessCode } from './use-add-access-code';

interface AccessCodeListProps {
  accessCodes: AccessCode[];
  visibility: ShopVisibility;
}

export function AccessCodeList({
  accessCodes,
  visibility,
}: AccessCodeListProps): ReactNode {
  const styles = useStyles();
  const addAccessCode = useAddAccessCode();
  const activeCodes = accessCodes.filter(({ active }) => active);
  const inactiveCodes = accessCodes.filter(({ active }) => !active);

  return (
    <Section
      title="Access codes"
      trailing={
        <Button
          variant="text"
          size="small"
          label="Add"
          accessibilityLabel="Add access code"
          requiresNetwork
          onPress={addAccessCode}
          style={styles.addButton}
        />
      }
    >
      <RowGroup>
        {[...activeCodes, ...inactiveCodes].map((accessCode) => (
          <AccessCodeRow key={accessCode.id} accessCode={accessCode} />
        ))}
        {accessCodes.length === 0 && (
          <Row
            title="No access codes yet"
            subtitle="Add one for a private page."
            leading={<RowIcon icon="plus" />}
            requiresNetwork
            onPress={addAccessCode}
          />
        )}
      </RowGroup>
      {visibility === 'public' && accessCodes.length > 0 && (
        <Text variant="caption" style={styles.note}>
          Nobody is asked for a code while your page is public.
        </Text>
      )}
    </Section>
  );
}

function AccessCodeRow({ accessCode }: { accessCode: AccessCode }): ReactNode {
  const colors = useColors();
  const { openSheet } = useSheet();
  const { code, label, active, uses } = accessCode;
  return (
    <WrappingRow
      leading={<RowIcon icon="key" tone={active ? 'indigo' : 'neutral'} />}
      accessory={
        active ? (
          <Text variant="detail">{describeUses(uses)}</Text>
        ) : (
          <Badge tone="neutral" label="Inactive" />
        )
      }
      trailing={<Icon name="chevron-right" />}
      onPress={() => openSheet(<AccessCodeSheet accessCode={accessCode} />)}
    >
      <Text
        variant="row"
        color={active ? colors.heading : colors.secondary}
        isDense
      >
        {code}
      </Text>
      {Boolean(label) && (
        <Text variant="detail" numberOfLines={2}>
          {label}
        </Text>
      )}
    </WrappingRow>
  );
}
