import {
  BOOKING_IMPORT_FIELDS,
  CUSTOMER_IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Badge } from '@/components/display/badge';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Card } from '@/components/layout/card';
import { OptionSheet, type Option } from '@/components/sheets/option-sheet';
import type { ImportKind } from '@/hooks/data/customers/imports';
import { useSheet } from '@/hooks/use-sheet';
import { getColumnName, LABEL_BY_FIELD } from '../wording/fields';
import { useStyles } from './column-card-styles';

const SKELETON_CARD_COUNT = 4;
const NO_FIELD_LABEL = 'Not imported';

const FIELDS_BY_KIND: Record<ImportKind, readonly ImportField[]> = {
  customers: CUSTOMER_IMPORT_FIELDS,
  bookings: BOOKING_IMPORT_FIELDS,
};

const DETAIL_BY_FIELD: Partial<Record<ImportField, string>> = {
  blocked: "Yes for a customer who can't book online",
  profileId: 'Only in a file exported from Dayline',
  date: 'With or without the time',
  duration: "In place of the service's own",
  price: 'For the whole booking',
  status: 'Cancelled and completed bookings are skipped',
  cancelled: 'Yes, or a date, for a booking to skip',
};

interface ColumnCardProps {
  kind: ImportKind;
  column: ImportColumn;
  onSelectField: (field: ImportField | null) => void;
}

export function ColumnCard({
  kind,
  column,
  onSelectField,
}: ColumnCardProps): ReactNode {
  const styles = useStyles();
  const { openSheet } = useSheet();
  const name = getColumnName(column);
  const fieldLabel = column.field
    ? LABEL_BY_FIELD[column.field]
    : NO_FIELD_LABEL;
  const examples = column.examples.join(' · ').replace(/\s+/g, ' ') || 'Empty';

  function openFieldSheet(): void {
    openSheet(
      <OptionSheet
        title={`What's in “${name}”?`}
        options={listFieldOptions(kind)}
        value={column.field}
        onSelect={onSelectField}
      />,
    );
  }

  return (
    <Touchable
      aria-label={`${name}: ${fieldLabel}. ${examples}`}
      onPress={openFieldSheet}
    >
      <Card style={styles.card}>
        <View style={styles.titleLine}>
          <Text weight="medium" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <View style={styles.field}>
            <Badge
              label={fieldLabel}
              tone={column.field ? 'primary' : 'neutral'}
            />
            <Icon name="chevron-down" size={16} />
          </View>
        </View>
        <Text variant="detail" numberOfLines={1}>
          {examples}
        </Text>
      </Card>
    </Touchable>
  );
}

export function ColumnsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.skeletonCard}>
          <SkeletonBlock width="35%" height={14} />
          <SkeletonBlock width="75%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

function listFieldOptions(kind: ImportKind): Option<ImportField | null>[] {
  return [
    { value: null, label: NO_FIELD_LABEL },
    ...FIELDS_BY_KIND[kind].map((field) => ({
      value: field,
      label: LABEL_BY_FIELD[field],
      detail: DETAIL_BY_FIELD[field],
    })),
  ];
}
